import { useMemo, useState } from "react";
import { countHeaderRows, findLongestSheet, listEntryColumns } from "../../domain/descriptionTable";

const NO_COLUMN = { entries: [], tooLongCount: 0 };

/** The chosen sheet, header rows and column. Each defaults to the likeliest one. */
export default function useEntrySelection(sheets) {
  const [choice, setChoice] = useState({ sheet: findLongestSheet(sheets) });
  const { sheet } = choice;
  const headerRowCount = choice.headerRowCount ?? countHeaderRows(sheet.rows);
  const columns = useMemo(
    () => listEntryColumns(sheet.rows, headerRowCount),
    [sheet, headerRowCount],
  );

  return {
    sheet,
    headerRowCount,
    columns,
    selectedColumn:
      columns.find(({ column }) => column === choice.column) ?? columns[0] ?? NO_COLUMN,
    selectSheet: (newSheet) => setChoice({ sheet: newSheet }),
    selectColumn: (column) => setChoice({ ...choice, column }),
    setHeaderRowCount: (rowCount) => setChoice({ ...choice, headerRowCount: rowCount }),
  };
}
