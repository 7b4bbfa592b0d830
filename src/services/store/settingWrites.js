const mergeInto = (key) => (fields) => (state) => {
  const value = { ...state[key], ...fields };
  return { state: { ...state, [key]: value }, key, value };
};

export const mergeSettings = mergeInto('settings');
export const mergeDeviceFlags = mergeInto('device');
