import account from "./account.json";
import aql from "./aql.json";
import backup from "./backup.json";
import capture from "./capture.json";
import common from "./common.json";
import defects from "./defects.json";
import descriptions from "./descriptions.json";
import documentStrings from "./document.json";
import editor from "./editor.json";
import errors from "./errors.json";
import exporting from "./exporting.json";
import gallery from "./gallery.json";
import group from "./group.json";
import item from "./item.json";
import label from "./label.json";
import notebook from "./notebook.json";
import reports from "./reports.json";
import result from "./result.json";
import search from "./search.json";
import settings from "./settings.json";
import sharing from "./sharing.json";
import trash from "./trash.json";
import upgrade from "./upgrade.json";
import viewer from "./viewer.json";

export default {
  account,
  aql,
  backup,
  capture,
  common,
  defects,
  descriptions,
  document: documentStrings,
  editor,
  errors,
  exporting,
  gallery,
  group,
  item,
  label,
  notebook,
  reports,
  result,
  search,
  settings,
  sharing,
  trash,
  upgrade,
  viewer,
};
