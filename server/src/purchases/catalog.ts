/** The iOS bundle id and the Android package name. */
export const APPLICATION_ID = 'app.terrapin.geography';

export const PRO_PRODUCT_IDS = ['terrapin_pro_monthly', 'terrapin_pro_yearly'];
