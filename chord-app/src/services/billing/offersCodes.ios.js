/** App Review may count a purchase code as a licence key, which its guideline 3.1.1 forbids. */
export const offersCodes = () => process.env.EXPO_PUBLIC_IOS_PURCHASE_CODES !== 'hidden';
