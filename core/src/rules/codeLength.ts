/** The digits in an emailed code. */
export const CODE_LENGTH = 6;
