import type { Services } from "@/services/services"

/** `kill` ends the process, so every later call fails too. `fail` rejects one write, as a full disk does. */
export type FaultKind = "kill" | "fail"

const MUTATING_METHOD =
  /^(open(Writer|Connection)|write|sync|copy|move|create|delete|set|insert|store|enable|disable)/
const MUTATING_STATEMENT = /^\s*(insert|update|delete|create|commit|vacuum)/i

/** Counts one process's writes to durable state, and interrupts a chosen one. */
export class FaultInjector {
  hasFired = false
  private isKilled = false
  private fault: { kind: FaultKind; remainingWriteCount: number } | null = null

  /** Lets `writeIndex` more writes through, and interrupts the next. */
  scheduleFault(kind: FaultKind, writeIndex = 0): void {
    this.hasFired = false
    this.fault = { kind, remainingWriteCount: writeIndex }
  }

  cancelFault(): void {
    this.fault = null
  }

  killProcess(): void {
    this.isKilled = true
  }

  wrapServices(services: Services): Services {
    const { databaseDriver, fileSystem } = services
    const writableFileSystem: Services["fileSystem"] = Object.create(fileSystem)
    writableFileSystem.openWriter = async (...args) =>
      this.wrapMethods(await fileSystem.openWriter(...args))
    return {
      ...services,
      addressBook: this.wrapMethods(services.addressBook),
      biometrics: this.wrapMethods(services.biometrics),
      gallery: this.wrapMethods(services.gallery),
      keyValueStorage: this.wrapMethods(services.keyValueStorage),
      launcher: this.wrapMethods(services.launcher),
      secureStorage: this.wrapMethods(services.secureStorage),
      fileSystem: this.wrapMethods(writableFileSystem),
      databaseDriver: this.wrapMethods<Services["databaseDriver"]>({
        openConnection: async (...args) =>
          this.wrapMethods(await databaseDriver.openConnection(...args)),
      }),
    }
  }

  private wrapMethods<Target extends object>(target: Target): Target {
    return new Proxy(target, {
      get: (_target, name, proxy) => {
        const member: unknown = Reflect.get(target, name)
        if (typeof member !== "function") return member
        const callMember = (...args: unknown[]): unknown => {
          this.checkCall(String(name), args)
          return member.apply(proxy, args)
        }
        const isAsync = member.constructor.name === "AsyncFunction"
        return isAsync ? async (...args: unknown[]) => callMember(...args) : callMember
      },
    })
  }

  private checkCall(methodName: string, [firstArgument]: unknown[]): void {
    if (methodName === "close") return
    if (this.isKilled) throw new Error(`${methodName} was called after the process was killed`)
    const isWrite =
      methodName === "execute"
        ? MUTATING_STATEMENT.test(String(firstArgument))
        : MUTATING_METHOD.test(methodName)
    if (!isWrite || !this.fault || this.fault.remainingWriteCount-- > 0) return

    this.isKilled = this.fault.kind === "kill"
    this.hasFired = true
    this.fault = null
    throw new Error(`Injected fault in ${methodName}`)
  }
}
