import templateItemsByIndustry from "../../assets/data/reportTemplates.json";
import { translateDescription } from "./suggestionSets";

/**
 * Returns the items of the template for `industry` (a suggestion set id) in `language`.
 * The data file lists each shot by its English text in that suggestion set.
 *
 * @returns {{ name: string, requiredDescriptions: string[] }[]}
 */
export function getTemplateItems(industry, language) {
  return templateItemsByIndustry[industry].map((item) => ({
    name: item.name[language],
    requiredDescriptions: item.requiredDescriptions.map((description) =>
      translateDescription(description, language),
    ),
  }));
}
