/** The exports in use. A bundler keeps all exports of a module that is passed to `require`. */
export { format, isDateFormat, isValidFormat } from "numfmt";
