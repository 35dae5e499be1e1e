import { Component, type ReactNode } from "react"

import type { Session } from "@/core/session/Session"
import { ErrorScreen } from "@/screens/error/ErrorScreen"

interface ErrorBoundaryProps {
  session: Session
  children: ReactNode
}

/** Replaces a tree that failed to render with an error screen, and locks the vault behind it. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false }

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true }
  }

  override componentDidCatch(error: Error): void {
    this.props.session.lockVault()
    this.props.session.device.services.crashReporter.reportError(error)
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children
    return <ErrorScreen onRetry={() => this.setState({ hasFailed: false })} />
  }
}
