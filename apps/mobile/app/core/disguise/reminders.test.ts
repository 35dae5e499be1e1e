import { createReminder, groupReminders } from "./reminders"

const NOON_MS = new Date(2027, 0, 15, 12).getTime()

describe("groupReminders", () => {
  it.each([
    [{ dueDate: "2027-01-14" }, "overdue"],
    [{ dueDate: "2027-01-15", dueMinute: 11 * 60 }, "overdue"],
    [{ dueDate: "2027-01-15", dueMinute: 13 * 60 }, "today"],
    [{ dueDate: "2027-01-15" }, "today"],
    [{}, "today"],
    [{ dueDate: "2027-01-16", dueMinute: 0 }, "upcoming"],
    [{ dueDate: "2027-01-14", completedAt: NOON_MS }, "completed"],
  ])("puts %j in %s", (fields, expectedName) => {
    const groups = groupReminders([{ ...createReminder("first", 0), ...fields }], NOON_MS)

    expect(groups.map(({ name }) => name)).toEqual([expectedName])
  })

  it("orders a group by deadline", () => {
    const reminders = [
      createReminder("undated", 0),
      { ...createReminder("allDay", 1), dueDate: "2027-01-15" },
      { ...createReminder("evening", 2), dueDate: "2027-01-15", dueMinute: 18 * 60 },
    ]

    const [group] = groupReminders(reminders, NOON_MS)

    expect(group.reminders.map(({ id }) => id)).toEqual(["evening", "allDay", "undated"])
  })
})
