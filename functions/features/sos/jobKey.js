/** Names a job about a session, a check-in or a drill. Phones choose their ids, so two accounts can have the same one. */
export const jobKey = ({ userId, id }, ...rest) => [userId, id, ...rest].join(':');
