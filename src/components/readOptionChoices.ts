/** The read options that have two values. `answer` is the label in `ReadOptionButtons`. */
export const READ_OPTION_CHOICES = {
  hasTotalsRow: {
    label: "Totals row",
    options: [
      {
        value: true,
        label: "Last row",
        answer: "Leave it out",
        detail: "It's left out of totals, lists and charts",
      },
      {
        value: false,
        label: "None",
        answer: "Count it",
        detail: "Every row below the header counts",
      },
    ],
  },
  decimalSeparator: {
    label: "Decimal separator",
    options: [
      { value: ".", label: "Point", answer: "Decimal point", detail: "As in 1,234.56" },
      { value: ",", label: "Comma", answer: "Decimal comma", detail: "As in 1.234,56" },
    ],
  },
  dateOrder: {
    label: "Date order",
    options: [
      { value: "day-first", label: "Day first", answer: "Day first", detail: "03/04 is 3 April" },
      {
        value: "month-first",
        label: "Month first",
        answer: "Month first",
        detail: "03/04 is March 4",
      },
    ],
  },
} as const;
