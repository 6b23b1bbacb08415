/** Makes a `{ uri, headers }` ready for expo-video. A phone's player sends the headers itself, with every segment. */
export const videoSource = async (source) => source;
