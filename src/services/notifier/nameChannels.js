/** Only Android sorts notifications into channels. */
export const nameChannels = async () => {};
