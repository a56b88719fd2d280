/** Picks a sheet's tab by name. */
import type { ReactNode } from "react";
import { useFormContext, useWatch } from "react-hook-form";

import { AppText } from "../../components/AppText";
import { ChipGroup } from "../../components/ChipGroup";
import { Section } from "../../components/Section";
import type { ConnectionFormValues } from "./connectionForm";
import type { LinkEntry } from "./useLinkEntry";

type TabPickerProps = {
  tabList: LinkEntry["tabList"];
  onSelect: LinkEntry["selectTab"];
  hasTestFailed: boolean;
};

export function TabPicker({ tabList, onSelect, hasTestFailed }: TabPickerProps): ReactNode {
  const { control } = useFormContext<ConnectionFormValues>();
  const [url, sheetGid, sheetTabName] = useWatch({
    control,
    name: ["url", "sheetGid", "sheetTabName"],
  });
  if (tabList?.url !== url) return null;

  if (tabList.tabs.length === 0) {
    if (hasTestFailed) return null;
    return (
      <Section title="Tab" footer="For another tab, open it in Google Sheets and paste its link.">
        <AppText>
          {sheetTabName ?? (sheetGid === null ? "The first tab" : "The tab in the link")}
        </AppText>
      </Section>
    );
  }
  return (
    <Section title="Tab">
      <ChipGroup
        isWrapping
        label="Tab"
        options={tabList.tabs.map((tab) => ({ value: tab, label: tab.name }))}
        value={tabList.tabs.find(({ gid }) => gid === sheetGid)}
        onChange={onSelect}
      />
    </Section>
  );
}
