import { useState } from "react";
import useFormatters from "./useFormatters";
import useQuantityParser from "./useQuantityParser";

/**
 * Holds the edits to `baseSampling`. Fields that were not edited follow `baseSampling`.
 * `sampling` is null until the lot size is valid.
 */
export default function useSamplingForm(baseSampling) {
  const { formatNumber } = useFormatters();
  const parseQuantity = useQuantityParser();
  const [edits, setEdits] = useState({});

  const values = {
    lotSizeText: baseSampling.lotSize ? formatNumber(baseSampling.lotSize) : "",
    level: baseSampling.level,
    aql: baseSampling.aql,
    ...edits,
  };
  const { value: lotSize, errorMessage } = parseQuantity(values.lotSizeText, { minimum: 1 });

  return {
    values,
    edits,
    setEdits,
    updateValues: (changes) => setEdits((current) => ({ ...current, ...changes })),
    lotSizeError: errorMessage,
    sampling: lotSize ? { lotSize, level: values.level, aql: values.aql } : null,
  };
}
