/** Says why the linked template could not be updated. */
import type { ReactNode } from "react";

import { Banner } from "../../components/Banner";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { refreshTemplate } from "../../store/refreshThunks";
import { selectTemplate } from "../../store/templatesSlice";

export function TemplateErrorBanner({ templateUrl }: { templateUrl: string | null }): ReactNode {
  const dispatch = useAppDispatch();
  const template = useAppSelector((state) => selectTemplate(state, templateUrl));
  if (!template?.error) return null;
  return (
    <Banner
      tone="warning"
      message="The template didn't update, so this is its last good layout"
      detail={template.error}
      action={{ label: "Retry", onPress: () => void dispatch(refreshTemplate(template.url)) }}
    />
  );
}
