/** One browser context's own copy of the fixture server's sample sources. */
import { randomUUID } from "node:crypto";

import type { BrowserContext } from "@playwright/test";

import { setCsvCell } from "../../../dev/csvCells";
import {
  type Behavior,
  createBodyChange,
  getFixtureServerUrl,
  type SampleAuth,
  type SampleSource,
} from "../../../dev/fixtureProtocol";
import { NAMESPACE_HEADER } from "../../../dev/server/fixtureServer";
import { createEndpoint, createSheet } from "../../../dev/server/sampleSources";
import { parseCellName } from "../../../src/core/slots/a1Notation";

export async function createSources(context: BrowserContext, pageOrigin: string) {
  await context.setExtraHTTPHeaders({ [NAMESPACE_HEADER]: randomUUID() });
  const sourcesUrl = `${getFixtureServerUrl(pageOrigin)}sources`;
  const requestOptions = { headers: { origin: pageOrigin }, failOnStatusCode: true, maxRetries: 2 };

  async function fetchSources() {
    const response = await context.request.get(sourcesUrl, requestOptions);
    const sources: SampleSource[] = await response.json();
    return Object.fromEntries(sources.map((source) => [source.id, source]));
  }

  async function changeSource(id: string, data: Partial<SampleSource>) {
    await context.request.patch(`${sourcesUrl}/${id}`, { ...requestOptions, data });
  }

  const initialSources = await fetchSources();

  async function addSource(source: SampleSource) {
    initialSources[source.id] = source;
    await changeSource(source.id, source);
    return source.url;
  }

  async function editFirstTab(id: string, edit: (body: string) => string) {
    const source = (await fetchSources())[id];
    await changeSource(id, createBodyChange(source, 0, edit(source.tabs[0].body)));
  }

  const getRequests = async (id: string) => (await fetchSources())[id].requests;

  return {
    getUrl: (id: string) => initialSources[id].url,
    getAuth: (id: string) => initialSources[id].auth!,
    /** Resolves to the sheet's share link. */
    addSheet: (id: string, csvByTabName: Record<string, string>, behavior?: Behavior) =>
      addSource(createSheet(id, id, csvByTabName, behavior)),
    /** Resolves to the endpoint's URL. */
    addEndpoint: (id: string, content: string | object, auth?: SampleAuth) =>
      addSource(createEndpoint(id, id, `/${id}`, content, auth)),
    setBehavior: (id: string, behavior: Behavior) => changeSource(id, { behavior }),
    setBody: (id: string, content: string | object) =>
      editFirstTab(id, () => (typeof content === "string" ? content : JSON.stringify(content))),
    setCell: (id: string, address: string, value: string) =>
      editFirstTab(id, (csv) => setCsvCell(csv, parseCellName(address)!, value)),
    getRequestCount: async (id: string) => (await getRequests(id)).length,
    getLastRequest: async (id: string) => (await getRequests(id)).at(-1),
  };
}
