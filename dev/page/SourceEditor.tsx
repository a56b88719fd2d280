/** One sample source: its link and credentials to copy, its behavior, and its editable contents. */
import { type ReactNode, useState } from "react";

import { formatCellName, formatColumnName } from "../../src/core/slots/a1Notation";
import { parseCsvRows, setCsvCell } from "../csvCells";
import { BEHAVIOR_LABELS, createBodyChange, type SampleSource } from "../fixtureProtocol";
import { SelectRow } from "./SelectRow";

/** A larger sheet is edited as CSV text. */
const MAX_GRID_CELL_COUNT = 2000;

function CopyRow({ label, value }: { label: string; value: string }): ReactNode {
  const [isCopied, setIsCopied] = useState(false);
  return (
    <div className="row">
      <span>{label}</span>
      <input className="copy-value" aria-label={label} value={value} readOnly />
      <button
        aria-label={`Copy ${label.toLowerCase()}`}
        onClick={() => navigator.clipboard.writeText(value).then(() => setIsCopied(true))}
        onBlur={() => setIsCopied(false)}
      >
        {isCopied ? "Copied" : "Copy"}
      </button>
    </div>
  );
}

function SheetGrid({ csv, onChange }: { csv: string; onChange: (csv: string) => void }): ReactNode {
  const rows = parseCsvRows(csv);
  return (
    <div className="source-body">
      <table>
        <thead>
          <tr>
            <th />
            {rows[0]?.map((_cell, columnIndex) => (
              <th key={columnIndex}>{formatColumnName(columnIndex)}</th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((cells, rowIndex) => (
            <tr key={rowIndex}>
              <th>{rowIndex + 1}</th>
              {cells.map((cell, columnIndex) => (
                <td key={columnIndex}>
                  <input
                    aria-label={formatCellName({ rowIndex, columnIndex })}
                    value={cell}
                    onChange={(event) =>
                      onChange(setCsvCell(csv, { rowIndex, columnIndex }, event.target.value))
                    }
                  />
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

type SourceEditorProps = {
  source: SampleSource;
  onChange: (change: Partial<SampleSource>) => void;
};

export function SourceEditor({ source, onChange }: SourceEditorProps): ReactNode {
  const [tabIndex, setTabIndex] = useState(0);
  const { auth, tabs } = source;
  const { body } = tabs[tabIndex];
  const changeBody = (text: string): void => onChange(createBodyChange(source, tabIndex, text));
  return (
    <>
      <CopyRow label="Link" value={source.url} />
      {auth && auth.mode !== "bearer" && (
        <CopyRow label={auth.mode === "query" ? "Parameter" : "Header"} value={auth.name} />
      )}
      {auth && (
        <CopyRow label={auth.mode === "bearer" ? "Bearer token" : "Key"} value={auth.secret} />
      )}
      <SelectRow
        label="Behavior"
        optionLabels={BEHAVIOR_LABELS}
        value={source.behavior}
        onChange={(behavior) => onChange({ behavior })}
      />
      {source.type === "sheet" && parseCsvRows(body).flat().length <= MAX_GRID_CELL_COUNT ? (
        <SheetGrid csv={body} onChange={changeBody} />
      ) : (
        <textarea
          className="source-body"
          aria-label="Response body"
          spellCheck={false}
          value={body}
          onChange={(event) => changeBody(event.target.value)}
        />
      )}
      {tabs.length > 1 && (
        <div className="row sheet-tabs">
          {tabs.map(({ gid, name }, index) => (
            <button key={gid} aria-pressed={index === tabIndex} onClick={() => setTabIndex(index)}>
              {name}
            </button>
          ))}
        </div>
      )}
    </>
  );
}
