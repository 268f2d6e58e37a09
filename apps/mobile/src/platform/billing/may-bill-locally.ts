/** A browser has no store, so it uses local billing wherever the server offers that. */
export const mayBillLocally: boolean = true;
