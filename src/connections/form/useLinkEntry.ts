/** Fills the Connection Editor from its link: the type, a name, the credential and the sheet's tabs. */
import { useEffect, useRef, useState } from "react";
import type { UseFormReturn } from "react-hook-form";

import type { Connection } from "../../core/schema/connection";
import { analyzePastedUrl } from "../../core/sources/pastedUrl";
import type { SheetTab } from "../../core/sources/sheetTabs";
import { selectConnections } from "../../store/connectionsSlice";
import { listSheetTabs } from "../../store/connectionThunks";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { createUniqueName, getPastedValues, type ConnectionFormValues } from "./connectionForm";

/** The names that Google Sheets gives a new tab, which say nothing about its data. */
const DEFAULT_TAB_NAME_PATTERN = /^(?:sheet|tabellenblatt|feuille|hoja|foglio|blad|página) ?\d+$/i;

export type LinkEntry = {
  /** The tabs of the sheet at `url`; the list is empty when Google did not provide it. */
  tabList: { url: string; tabs: SheetTab[] } | null;
  /** The link from which a credential was removed. */
  sanitizedUrl: string | null;
  /** Applies the link field's text to the other fields, unless it has been applied already. */
  applyLink: () => void;
  /** Selects the tab that the link names, or the first. Resolves to false if the link has changed. */
  loadTabs: () => Promise<boolean>;
  selectTab: (tab: SheetTab) => void;
};

export function useLinkEntry(
  form: UseFormReturn<ConnectionFormValues>,
  saved: Connection | undefined,
): LinkEntry {
  const dispatch = useAppDispatch();
  const connections = useAppSelector(selectConnections);
  const [tabList, setTabList] = useState<LinkEntry["tabList"]>(null);
  const [sanitizedUrl, setSanitizedUrl] = useState<string | null>(null);
  const appliedUrlRef = useRef(saved?.url ?? "");
  const proposedNameRef = useRef("");
  const savedSheetUrl = saved?.type === "sheet" ? saved.url : null;

  useEffect(() => {
    if (savedSheetUrl === null) return;
    void dispatch(listSheetTabs(savedSheetUrl)).then((tabs) =>
      setTabList((newerList) => newerList ?? { url: savedSheetUrl, tabs }),
    );
  }, [dispatch, savedSheetUrl]);

  /** Never replaces a name that the user wrote. */
  function proposeName(name: string): void {
    if (!["", proposedNameRef.current].includes(form.getValues("name"))) return;
    const otherNames = connections.flatMap((other) => (other.id === saved?.id ? [] : other.name));
    proposedNameRef.current = createUniqueName(name, otherNames);
    form.setValue("name", proposedNameRef.current, { shouldDirty: true, shouldValidate: true });
  }

  function applyLink(): void {
    const values = form.getValues();
    const pastedUrl = values.url === appliedUrlRef.current ? null : analyzePastedUrl(values.url);
    if (!pastedUrl) return;
    form.setValues(getPastedValues(values, appliedUrlRef.current, pastedUrl), {
      shouldDirty: true,
    });
    appliedUrlRef.current = form.getValues("url");
    if (pastedUrl.credential.authMode !== "none") setSanitizedUrl(pastedUrl.url);
    proposeName(pastedUrl.name);
  }

  function selectTab({ gid, name }: SheetTab): void {
    form.setValues({ sheetGid: gid, sheetTabName: name }, { shouldDirty: true });
    if (!DEFAULT_TAB_NAME_PATTERN.test(name)) proposeName(name);
  }

  async function loadTabs(): Promise<boolean> {
    const { type, url } = form.getValues();
    if (type !== "sheet") return true;
    const isLoaded = tabList?.url === url && tabList.tabs.length > 0;
    const tabs = isLoaded ? tabList.tabs : await dispatch(listSheetTabs(url));
    const values = form.getValues();
    if (values.url !== url || values.type !== type) return false;
    setTabList({ url, tabs });
    // With an explicit gid, moving another tab to the front cannot change a widget's data.
    const tab = tabs.find(({ gid }) => values.sheetGid === null || gid === values.sheetGid);
    if (tab) selectTab(tab);
    return true;
  }

  return { tabList, sanitizedUrl, applyLink, loadTabs, selectTab };
}
