/**
 * The `windowSize` of a FlatList or SectionList: the visible rows and one screen on each side.
 * The default of 21 screens mounts hundreds of rows in the seconds after a long list opens.
 */
export const LIST_WINDOW_SIZE = 3;
