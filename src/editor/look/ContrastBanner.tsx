/** Says when the user's colors are hard to read, and offers the fix. */
import type { ReactNode } from "react";

import { Banner } from "../../components/Banner";
import { findContrastProblem } from "../../core/appearance/contrast";
import type { Design } from "../../core/schema/design";
import { useLookEditor } from "./useLookEditor";

export function ContrastBanner({ design }: { design: Design }): ReactNode {
  const { changeLook } = useLookEditor(design.id);
  const problem = findContrastProblem(design);
  return (
    problem && (
      <Banner
        tone="warning"
        icon="eye"
        message={problem.message}
        action={{ label: "Fix it", onPress: () => changeLook({ type: "fix-contrast" }) }}
      />
    )
  );
}
