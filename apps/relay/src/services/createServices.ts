import { AuthService } from "./AuthService"
import { ContactService } from "./ContactService"
import { DeviceService } from "./DeviceService"
import { InviteService } from "./InviteService"
import { MediaService } from "./MediaService"
import { PresenceService } from "./PresenceService"
import { QueueService } from "./QueueService"
import type { ServiceContext } from "./ServiceContext"

export interface RelayServices {
  auth: AuthService
  contacts: ContactService
  devices: DeviceService
  invites: InviteService
  media: MediaService
  presence: PresenceService
  queue: QueueService
}

export function createServices(context: ServiceContext): RelayServices {
  const auth = new AuthService(context.store.devices)
  const media = new MediaService(context)
  const presence = new PresenceService(context)
  const queue = new QueueService(context, media)
  const invites = new InviteService(context, auth, presence)
  const contacts = new ContactService(context, queue, presence)
  const devices = new DeviceService(context, { auth, contacts, presence, queue })
  return { auth, contacts, devices, invites, media, presence, queue }
}
