/** Null until the server has been heard, so that an unknown list never passes for an empty one. */
export const selectKnownContacts = ({ contacts }) => (contacts.updatedAt ? contacts.list : null);
