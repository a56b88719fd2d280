/** The contents of the help pages and the Privacy Policy. */
import type { ComponentType } from "react";

import { AddWidgetSteps } from "../components/AddWidgetSteps";
import type { IconName } from "../components/Icon";
import { LicenseList } from "./LicenseList";

type HelpTopic = {
  /** The `topic` route parameter. */
  id: string;
  title: string;
  icon: IconName;
  summary: string;
  /** Shown between the summary and the paragraphs. */
  Content?: ComponentType;
  /** Indexed by heading. */
  paragraphs: Record<string, string>;
};

export const HELP_TOPICS: HelpTopic[] = [
  {
    id: "add-widget",
    title: "Add a widget",
    icon: "plus-square",
    summary: "Save a design, then place it on your Home Screen.",
    Content: AddWidgetSteps,
    paragraphs: {
      "Show several designs":
        "Add the Inlay widget once for each design. Any design fits any of the three sizes.",
      "Change a widget":
        "Tap it to open its design. Your Home Screen keeps the old version until you save.",
    },
  },
  {
    id: "refresh",
    title: "How widgets refresh",
    icon: "refresh-cw",
    summary:
      "Widgets fetch their own data, even while Inlay is closed. iOS decides when, so updates are neither instant nor on a fixed schedule.",
    paragraphs: {
      "About every 30 minutes":
        "That is how often Inlay asks. iOS typically allows a widget 40 to 70 refreshes a day, and fewer in Low Power Mode or on a page that you rarely look at.",
      "To refresh right now":
        "Open Inlay and pull down in the Library. Saving a design also updates its widgets.",
      "The small dot":
        "A dot in a widget's corner means that its last refresh failed, so it shows the last good values. Open its connection to see why.",
      Limits:
        "A source must use HTTPS, answer within 15 seconds and send at most 512 KB. A sheet must be shared with anyone who has the link.",
    },
  },
  {
    id: "privacy",
    title: "Privacy Policy",
    icon: "shield",
    summary:
      "Inlay collects no data about you. It has no account, no server, no advertising and no analytics.",
    paragraphs: {
      "On your iPhone":
        "Your designs, connections and fetched data are stored on this iPhone and in its backups. Only Inlay and its widget use them.",
      "Your sources":
        "Inlay requests data directly from the sheets, endpoints and template links that you add. Those services see your IP address, and their own privacy policies apply.",
      "Tokens and keys":
        "Secrets are kept in this iPhone's keychain and sent only to the service that you entered them for. They don't move to another device.",
      Photos:
        "Inlay stores a copy of each photo that you choose, without its location or other metadata. It never uploads a photo.",
      Purchases:
        "Apple handles payments. Inlay learns only your plan and its status, never your name or payment details.",
      "Deleting your data":
        "Delete all data, in Settings, removes everything except your subscription status and the number of designs that you have saved. Use it before you remove the app, because iOS can keep keychain items afterwards.",
    },
  },
  {
    id: "licenses",
    title: "Font and icon licenses",
    icon: "type",
    summary: "Inlay's typefaces and icons are open source.",
    Content: LicenseList,
    paragraphs: {},
  },
];
