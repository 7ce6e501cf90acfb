/** Whether the app shows and takes purchase codes. Only an iOS build can turn that off. */
export const offersCodes = () => true;
