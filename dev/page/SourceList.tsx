/** Lists the fixture server's sample sources and sends edits to it. */
import pLimit from "p-limit";
import { type ReactNode, useEffect, useState } from "react";

import { getFixtureServerUrl, type SampleSource } from "../fixtureProtocol";
import { SourceEditor } from "./SourceEditor";

const SOURCES_URL = `${getFixtureServerUrl(location.origin)}sources`;

/** Keeps the edits of consecutive keystrokes in order. */
const runSerially = pLimit(1);

export function SourceList(): ReactNode {
  const [sources, setSources] = useState<SampleSource[]>([]);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const source = sources.at(selectedIndex);

  useEffect(() => {
    void fetch(SOURCES_URL)
      .then((response) => response.json())
      .then(setSources);
  }, []);

  function changeSource(change: Partial<SampleSource>): void {
    const changedSource = { ...sources[selectedIndex], ...change };
    setSources(sources.with(selectedIndex, changedSource));
    void runSerially(() =>
      fetch(`${SOURCES_URL}/${encodeURIComponent(changedSource.id)}`, {
        method: "PATCH",
        headers: { "content-type": "application/json" },
        body: JSON.stringify(change),
      }),
    );
  }

  return (
    <section aria-label="Sample sources">
      <h2>Sample sources</h2>
      <div className="card">
        <label className="row">
          <span>Source</span>
          <select
            value={selectedIndex}
            onChange={(event) => setSelectedIndex(event.target.selectedIndex)}
          >
            {sources.map(({ id, name, type }, index) => (
              <option key={id} value={index}>
                {name} ({type === "sheet" ? "Sheet" : "JSON"})
              </option>
            ))}
          </select>
        </label>
        {source && <SourceEditor key={source.id} source={source} onChange={changeSource} />}
      </div>
    </section>
  );
}
