export type AttachmentRouteParams = { AttachmentViewer: { messageId: string } }
