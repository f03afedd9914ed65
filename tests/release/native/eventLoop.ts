/** Simulated time, and the tasks of one launch of the app on each of its threads. */
import { setImmediate as nextTurn } from "node:timers/promises";

/** Outlives a launch, as a phone's clock does. The fakes read it through `Date.now`. */
export const clock = { now: new Date(2027, 11, 10, 12).getTime() };
Date.now = () => clock.now;

function cpuMs() {
  const { user, system } = process.cpuUsage();
  return (user + system) / 1000;
}

export class EventLoop {
  tasks = [];
  lastId = 0;
  /** Of the phone, in ms. At 0, a scroll view would believe that it had just been flung. */
  uptime = 60_000;
  busyUntil = 0;
  faults = [];
  /** Processor time in ms: of React's thread, of worklets, and of the stand-in itself. */
  spent = { js: 0, ui: 0, native: 0 };
  afterTask = () => undefined;

  post(run, delay = 0, thread = "js", id = (this.lastId += 1)) {
    const due = this.uptime + Math.max(0, Math.ceil(delay) || 0);
    const at = thread === "js" ? Math.max(due, this.busyUntil) : due;
    const place = this.tasks.findLastIndex((task) => task.at <= at) + 1;
    this.tasks.splice(place, 0, { id, at, run, thread });
    return id;
  }

  /** JavaScript hears nothing for this long, as in a slow draw. The device goes on. */
  keepBusy(ms) {
    this.busyUntil = this.uptime + ms;
    for (const { id, at, run, thread } of this.tasks.splice(0))
      this.post(run, at - this.uptime, thread, id);
  }

  cancel(id) {
    this.tasks = this.tasks.filter((task) => task.id !== id);
  }

  /** For the stand-in's own heavy work inside a call from JavaScript. */
  offTheClock(work) {
    const start = cpuMs();
    work();
    this.spent.js -= cpuMs() - start;
  }

  advanceTo(uptime) {
    clock.now += uptime - this.uptime;
    this.uptime = uptime;
  }

  /** Runs the next task, with its microtasks, unless none is due by `deadline`. */
  async step(deadline) {
    // A fake may be about to answer.
    if (this.tasks[0]?.at !== this.uptime) await nextTurn();
    if (!(this.tasks[0]?.at <= deadline)) return false;
    const { at, run, thread } = this.tasks.shift();
    this.advanceTo(at);
    const start = cpuMs();
    try {
      run();
    } catch (error) {
      this.faults.push(error?.stack ?? String(error));
    }
    await nextTurn();
    this.spent[thread] += cpuMs() - start;
    this.afterTask();
    if (this.faults.length > 0) throw new Error(`The app failed: ${this.faults.join("\n")}`);
    return true;
  }

  async wait(ms) {
    const deadline = this.uptime + ms;
    while (await this.step(deadline));
    this.advanceTo(deadline);
  }

  /** Stops at the first task after which `find` gives something, and returns that. */
  async until(find, withinMs) {
    const deadline = this.uptime + withinMs;
    let found = find();
    while (!found && (await this.step(deadline))) found = find();
    return found;
  }
}
