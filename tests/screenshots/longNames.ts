/** Each has 60 characters. */
export const LONG_NAME = "Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Torre";
export const LONG_COMPANY = "International Shipping and Warehousing Partners of Minnesota";
