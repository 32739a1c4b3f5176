/** The native module under expo-calendar, in memory. The library's own JavaScript runs over it. */
export function createNativeCalendar() {
  let ids = 0;
  const native = {
    calendars: [],
    granted: false,
    /** What the user says to the system's prompt. */
    answer: true,
    prompts: 0,
    writes: 0,

    ExpoCalendarAttendee: class {},
    ExpoCalendarReminder: class {},
    ExpoCalendarEvent: class {
      async delete() {
        native.writes++;
        for (const { events } of allowed().calendars) events.delete(this);
      }
    },
    ExpoCalendar: class {
      async createEvent(details) {
        allowed().writes++;
        const event = Object.assign(new native.ExpoCalendarEvent(), details);
        this.events.add(event);
        return event;
      }
      async listEvents(from, to) {
        if (this.isVisible === false) return [];
        return [...this.events].filter(({ startDate, endDate }) => endDate >= from && startDate <= to);
      }
      async delete() {
        native.calendars = allowed().calendars.filter((each) => each !== this);
      }
    },

    getCalendarPermissions: async () => ({ granted: native.granted }),
    async requestCalendarPermissions() {
      if (!native.granted) native.prompts++;
      return { granted: (native.granted ||= native.answer) };
    },
    getSourcesSync: () => [{ id: 'local', type: 'local' }],
    getCalendars: async () => allowed().calendars,
    createCalendar: async (details) => allowed().add(details),

    /** Puts a calendar on the phone, as another app would. */
    add(details, events = []) {
      const calendar = Object.assign(new native.ExpoCalendar(), details, {
        id: `${++ids}`,
        events: new Set(events),
      });
      native.calendars.push(calendar);
      return calendar;
    },
    reset: () =>
      void Object.assign(native, { calendars: [], granted: false, answer: true, prompts: 0, writes: 0 }),
  };

  function allowed() {
    if (!native.granted) throw new Error('Calendar permission is required.');
    return native;
  }
  return native;
}
