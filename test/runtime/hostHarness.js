/**
 * Plays Swift's part for runtime.js, in the `jsc` shell or a Node `vm` context. The working
 * directory holds `scenario.json`, and each App Group file and response under a flattened name.
 */
(() => {
  const { load, preciseTime, print, readFile, writeFile } = globalThis;
  // A JSContext has none of the shell's functions.
  for (const name of [
    "console",
    "load",
    "print",
    "readFile",
    "setTimeout",
    "writeFile",
    "atob",
    "btoa",
    "Intl",
  ]) {
    delete globalThis[name];
  }

  const getFileName = (name) => name.replace(/[:/]/g, "_");

  function readNamedFile(name) {
    try {
      return readFile(getFileName(name));
    } catch {
      return undefined;
    }
  }

  const { runtimePath, input, secrets, now } = JSON.parse(readFile("scenario.json"));
  const requests = [];
  const startedAtSeconds = preciseTime();
  load(runtimePath);
  const loadedAtSeconds = preciseTime();

  const host = {
    readFile: readNamedFile,
    writeFile: (path, contents) => writeFile(getFileName(path), contents),
    readSecret: (secretRef) => secrets[secretRef],
    sendRequest(requestJson, callback) {
      const request = JSON.parse(requestJson);
      requests.push(request);
      const [url] = request.url.split("?");
      callback(
        readNamedFile(url) ?? '{"type":"failure","code":"offline"}',
        readNamedFile(`${url}.body`) ?? "",
      );
    },
    getCurrentTime: () => now,
    completeTimeline(timelineJson) {
      const loadMs = (loadedAtSeconds - startedAtSeconds) * 1000;
      const buildMs = (preciseTime() - loadedAtSeconds) * 1000;
      print(JSON.stringify({ timeline: JSON.parse(timelineJson), requests, loadMs, buildMs }));
    },
  };
  globalThis.InlayRuntime.buildTimeline(host, JSON.stringify(input));
})();
