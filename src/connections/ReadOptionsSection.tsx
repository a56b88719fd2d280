/** Shows how a connection's data is read, and lets the user override each inferred option. */
import type { ReactNode } from "react";

import { Banner } from "../components/Banner";
import { ListCard } from "../components/Card";
import type { ChoiceOption } from "../components/choiceProps";
import { OptionRow } from "../components/OptionRow";
import { READ_OPTION_CHOICES } from "../components/readOptionChoices";
import { Section } from "../components/Section";
import { useReadOptionChange } from "../components/useReadOptionChange";
import type { Connection, ReadOptions } from "../core/schema/connection";
import { isFilled } from "../core/slots/cellText";
import { inferReadOptions } from "../core/slots/readOptions";
import { getRow, type ParsedTable } from "../core/sources/parsedTable";
import type { ParsedSnapshot } from "../core/sources/parseSnapshot";
import { truncateText } from "./snapshot/snapshotLocation";

/** The number of rows below the current header row that are offered in its place. */
const HEADER_CANDIDATE_COUNT = 12;

type ReadOptionChoice = ChoiceOption<ReadOptions[keyof ReadOptions]>;

function listHeaderChoices(table: ParsedTable, headerRowIndex: number): ReadOptionChoice[] {
  const rowChoices = Array.from(
    { length: Math.min(table.rowCount, headerRowIndex + HEADER_CANDIDATE_COUNT) },
    (_, rowIndex) => ({
      value: rowIndex,
      label: `Row ${rowIndex + 1}`,
      detail: truncateText(getRow(table, rowIndex).filter(isFilled).join(" · ")),
    }),
  );
  return [
    { value: -1, label: "None", detail: "The data starts in the first row" },
    ...rowChoices.filter(({ value, detail }) => detail !== "" || value === headerRowIndex),
  ];
}

type ReadOptionsSectionProps = { connection: Connection; parsedSnapshot: ParsedSnapshot };

export function ReadOptionsSection({
  connection,
  parsedSnapshot,
}: ReadOptionsSectionProps): ReactNode {
  const { saveReadOptions, saveError } = useReadOptionChange(connection.id);

  function renderRow(
    name: keyof ReadOptions,
    { label, options }: { label: string; options: readonly ReadOptionChoice[] },
  ): ReactNode {
    const inferredValue = inferReadOptions(parsedSnapshot, { ...connection, [name]: null })[name];
    const inferredOption = options.find(({ value }) => value === inferredValue);
    const automaticOption = inferredOption
      ? {
          value: null,
          label: `${inferredOption.label} (auto)`,
          detail: "Worked out from the data at each refresh",
        }
      : {
          value: null,
          label: "Auto",
          detail: "The data doesn't say, so Inlay asks when it matters",
        };
    return (
      <OptionRow
        label={label}
        options={[automaticOption, ...options]}
        value={connection[name]}
        onChange={(value) => saveReadOptions({ [name]: value })}
      />
    );
  }

  const { headerRowIndex } = inferReadOptions(parsedSnapshot, connection);
  return (
    <Section title="How it's read">
      <ListCard>
        {parsedSnapshot.type === "table" &&
          renderRow("headerRowIndex", {
            label: "Header row",
            options: listHeaderChoices(parsedSnapshot, headerRowIndex),
          })}
        {parsedSnapshot.type === "table" &&
          renderRow("hasTotalsRow", READ_OPTION_CHOICES.hasTotalsRow)}
        {renderRow("decimalSeparator", READ_OPTION_CHOICES.decimalSeparator)}
        {renderRow("dateOrder", READ_OPTION_CHOICES.dateOrder)}
      </ListCard>
      {saveError !== null && <Banner tone="danger" message={saveError} />}
    </Section>
  );
}
