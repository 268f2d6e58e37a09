/** A release build sells only through its store, whatever the server offers. */
export const mayBillLocally = __DEV__;
