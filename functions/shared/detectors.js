/** What each kind of detector senses, which is also the kind of incident that it raises. */
export const HAZARDS = { gasDetector: 'gas', smokeDetector: 'smoke', coDetector: 'carbonMonoxide' };

export const DETECTOR_KINDS = Object.keys(HAZARDS);

/**
 * A detector's incident is named after the episode that began it. Format 1 stored episodes and no incidents, so this
 * also lets the phone and the server agree on the name of an alarm from that time.
 */
export const episodeId = (deviceId, episode) => `${deviceId}-${episode}`;

export const deviceIdOfEpisode = (id) => id.replace(/-\d+$/, '');
