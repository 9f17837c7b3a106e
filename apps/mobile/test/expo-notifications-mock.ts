const responseListeners = new Set();
let lastResponse = null;

/** The operating system state behind `moduleMock`. */
export const notificationCenter = {
  pending: new Map(),
  deliveredIdentifiers: new Set(),
  channelIds: [],

  emitTap(identifier) {
    const response = { notification: { request: { identifier } } };
    lastResponse = response;
    for (const listener of responseListeners) listener(response);
  },

  reset() {
    this.pending.clear();
    this.deliveredIdentifiers.clear();
    this.channelIds = [];
    responseListeners.clear();
    lastResponse = null;
  },
};

/** The part of expo-notifications that the app calls. */
export const moduleMock = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(),
  requestExactAlarmPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: async (channelId) => notificationCenter.channelIds.push(channelId),
  scheduleNotificationAsync: jest.fn(async (request) => {
    notificationCenter.pending.set(request.identifier, request);
    return request.identifier;
  }),
  getAllScheduledNotificationsAsync: async () => [...notificationCenter.pending.values()],
  cancelScheduledNotificationAsync: async (identifier) =>
    notificationCenter.pending.delete(identifier),
  getPresentedNotificationsAsync: async () =>
    [...notificationCenter.deliveredIdentifiers].map((identifier) => ({ request: { identifier } })),
  dismissNotificationAsync: async (identifier) =>
    notificationCenter.deliveredIdentifiers.delete(identifier),
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse() {
    lastResponse = null;
  },
  addNotificationResponseReceivedListener(listener) {
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
  },
};
