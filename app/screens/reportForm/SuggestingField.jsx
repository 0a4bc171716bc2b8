import { View } from "react-native";
import Chip from "../../components/Chip";
import ChipScroller from "../../components/ChipScroller";
import TextField from "../../components/TextField";
import { listFieldValues } from "../../database/reports";
import { reports } from "../../database/schema/reportTables";
import useLiveQuery from "../../hooks/useLiveQuery";
import { createSearchText } from "../../utils/text";
import styles from "./SuggestingField.styles";

const MAX_SUGGESTION_COUNT = 8;

/** A TextField that offers the matching values of `field` from earlier reports. */
export default function SuggestingField({ field, value, onChangeText, ...fieldProps }) {
  const earlierValues = useLiveQuery(listFieldValues, [field], [reports]);
  const query = createSearchText(value);
  const suggestions = earlierValues.includes(value)
    ? []
    : earlierValues
        .filter((text) => createSearchText(text).includes(query))
        .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <View style={styles.field}>
      <TextField value={value} onChangeText={onChangeText} autoCapitalize="words" {...fieldProps} />
      {suggestions.length > 0 && (
        <ChipScroller>
          {suggestions.map((text) => (
            <Chip key={text} icon="time-outline" label={text} onPress={() => onChangeText(text)} />
          ))}
        </ChipScroller>
      )}
    </View>
  );
}
