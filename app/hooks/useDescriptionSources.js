import { useMemo } from "react";
import { listDescriptionLists } from "../database/descriptionLists";
import { getReport } from "../database/reports";
import { descriptionLists } from "../database/schema/accountTables";
import { reports } from "../database/schema/reportTables";
import useAccountPreference from "./useAccountPreference";
import useLiveQuery from "./useLiveQuery";

/**
 * Returns where a report's descriptions come from: its suggestion set (`industry`), the description
 * `language`, which defaults to the report's, and the user's `lists` in that language.
 */
export default function useDescriptionSources(reportId) {
  const report = useLiveQuery(getReport, [reportId], [reports]);
  const allLists = useLiveQuery(listDescriptionLists, [], [descriptionLists]);
  const [language, setLanguage] = useAccountPreference(
    `descriptionLanguage:${reportId}`,
    report.language,
  );
  const lists = useMemo(
    () => allLists.filter((list) => list.language === language),
    [allLists, language],
  );
  return { industry: report.industry, language, setLanguage, lists };
}
