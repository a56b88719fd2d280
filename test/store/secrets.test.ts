import { saveConnection, testConnection } from "../../src/store/connectionThunks";
import { deleteAllData, runBackgroundRefresh } from "../../src/store/lifecycleThunks";
import { rootReducer } from "../../src/store/rootReducer";
import {
  createFailure,
  createHtmlResponse,
  createJsonResponse,
  createRedirect,
  createResponse,
} from "../support/fakeConnectionSource";
import { createMemoryDevice } from "../support/memoryServices";
import {
  createBoundSlot,
  createConnectionInput,
  ENDPOINT_URL,
  launchApp,
  launchBoundApp,
  loadWidget,
} from "../support/testApp";

jest.useFakeTimers();

const MARKER = "MARKER7f3a9c";
/** The characters around the marker change under URL and JSON encoding. */
const SECRET = `a/b+${MARKER}"=`;

const AUTH_FIELDS = [
  { authMode: "bearer", secret: SECRET },
  { authMode: "headers", headers: [{ name: "X-Api-Key", value: SECRET }] },
  { authMode: "query", queryParamName: "key", secret: SECRET },
];

const echoRequest = (request) => createJsonResponse({ request, text: JSON.stringify(request) });
const RESPONDERS = {
  "an echo": echoRequest,
  "an echo with status 401": (request) => createJsonResponse(request, 401),
  "an echo with status 500": (request) => createJsonResponse(request, 500),
  "an echo in HTML": (request) => createHtmlResponse(JSON.stringify(request)),
  "an echo in malformed JSON": (request) => createResponse(200, `${JSON.stringify(request)}}`),
  "a redirect to another origin": ({ url }) => createRedirect(url.replace("api.", "other.")),
  "a redirect to HTTP": ({ url }) => createRedirect(url.replace("https", "http")),
  "a redirect loop": ({ url }) => createRedirect(url),
  "no connection": () => createFailure("offline"),
  "a timeout": () => createFailure("timeout"),
  "an oversized body": () => createFailure("too-large"),
};

async function launchRecordingApp() {
  const app = await launchApp();
  const observed = [];
  app.store.replaceReducer((state, action) => {
    const nextState = rootReducer(state, action);
    observed.push(action, nextState);
    return nextState;
  });
  const { keyValueStorage, widgetBridge } = app.services;
  const writeSpies = [
    jest.spyOn(keyValueStorage, "setItem"),
    jest.spyOn(widgetBridge, "writeFile"),
  ];

  function serializeObserved() {
    const { appGroup, network, writeLog } = app.device;
    const foreignRequests = network.requests.filter(({ url }) => !url.startsWith(ENDPOINT_URL));
    const writes = writeSpies.map((spy) => spy.mock.calls);
    return JSON.stringify([observed, writes, [...appGroup], writeLog, foreignRequests]);
  }
  return { app, observed, serializeObserved };
}

describe.each(AUTH_FIELDS)(
  "a $authMode secret stays in the keychain and its own requests",
  (fields) => {
    const input = createConnectionInput(fields);

    test.each(Object.entries(RESPONDERS))("after %s", async (_, respond) => {
      const { app, observed, serializeObserved } = await launchRecordingApp();
      const { network, keychain } = app.device;
      network.setResponse(ENDPOINT_URL, respond);
      network.setResponse("https://other.", echoRequest);

      observed.push(await app.dispatch(testConnection(input)));
      const connectionId = await app.saveConnection(fields);
      const slots = [
        createBoundSlot(connectionId, "text"),
        createBoundSlot(connectionId, "text", "caption"),
      ];
      const designId = await app.addDesign({ slots });
      observed.push(await loadWidget(app.device, designId, { refreshPolicy: "always" }));
      observed.push(await app.dispatch(runBackgroundRefresh()), app.getContent(designId));

      expect(JSON.stringify(network.requests[0])).toContain(MARKER);
      expect([...keychain.values()].join()).toContain(MARKER);
      expect(serializeObserved()).not.toContain(MARKER);
    });

    test.each(["writeSecret secret-index", "writeSecret secret.", "setItem"])(
      "and is removed after a failed %s",
      async (failingOperation) => {
        const { app, observed, serializeObserved } = await launchRecordingApp();
        app.device.shouldFailWrite = (operation) => operation.startsWith(failingOperation);
        const result = await app.dispatch(saveConnection(input));
        observed.push(result, [...app.device.keychain]);
        expect(result.status).toBe("error");
        expect(serializeObserved()).not.toContain(MARKER);
      },
    );
  },
);

test("the secrets of an earlier install are deleted at the first launch", async () => {
  const { keychain } = (await launchBoundApp(AUTH_FIELDS[0])).device;
  await launchApp({ ...createMemoryDevice(), keychain });
  expect(keychain.size).toBe(0);
});

test("the index of 60 secrets stays within the keychain's value limit and finds them all", async () => {
  const app = await launchApp();
  app.services.device.createId = () => crypto.randomUUID();
  for (let index = 0; index < 60; index++) await app.saveConnection(AUTH_FIELDS[0]);
  const values = [...app.device.keychain.values()];
  expect(values.filter((value) => value === SECRET)).toHaveLength(60);
  expect(Math.max(...values.map((value) => value.length))).toBeLessThan(2048);

  await app.dispatch(deleteAllData());
  expect(app.device.keychain.size).toBe(0);
});
