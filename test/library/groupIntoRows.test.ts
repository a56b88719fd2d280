import { createDesign } from "../../src/core/design/createDesign";
import { groupIntoRows } from "../../src/library/groupIntoRows";

test("pairs small designs across wider ones and gives each wider design a row", () => {
  const designs = (["small", "large", "small", "small", "medium"] as const).map((size, index) =>
    createDesign({ id: `${index}`, size }),
  );
  const rowIds = groupIntoRows(designs).map((row) => row.map(({ id }) => id));
  expect(rowIds).toEqual([["0", "2"], ["1"], ["3"], ["4"]]);
});
