/** A fault in a food file, worded for the operator. */
export class FoodFileError extends Error {}
