/** The exports in use. A bundler keeps all exports of a module that is passed to `require`. */
export {
  findNodeAtLocation,
  getNodeValue,
  parseTree,
  printParseErrorCode,
  visit,
} from "jsonc-parser/lib/esm/main.js";
