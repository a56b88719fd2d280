/** The saved state that a reconciliation publishes. Drafts are not part of it. */
import type { ResolvedContent } from "../core/design/resolveContent";
import type { TemplateLink } from "../core/refresh/templateRefresh";
import type { Connection } from "../core/schema/connection";
import type { Design } from "../core/schema/design";
import type { UnreadableRecord } from "../storage/records";

export type PreparedDesign = {
  /** Changes whenever the result of `resolveContent` can. */
  contentHash: string;
  resolveContent: () => ResolvedContent;
};

export type PublicationInput = {
  designs: Design[];
  connections: Connection[];
  templates: TemplateLink[];
  unreadableRecords: UnreadableRecord[];
  prepareDesign: (design: Design) => Promise<PreparedDesign>;
};
