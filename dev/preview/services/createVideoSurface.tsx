import { type ReactElement, useEffect, useImperativeHandle, useRef } from "react"

import type { VideoSurface, VideoSurfaceProps } from "@/services/videoSurface"

import type { BrowserFileSystem } from "./BrowserFileSystem"

export function createVideoSurface(fileSystem: BrowserFileSystem): VideoSurface {
  return function BrowserVideoSurface({
    uri,
    isPlaying,
    isMuted,
    controlsRef,
    onProgress,
    onEnd,
    onError,
  }: VideoSurfaceProps): ReactElement {
    const videoRef = useRef<HTMLVideoElement>(null)

    useImperativeHandle(controlsRef, () => ({
      seekTo(positionSec) {
        if (videoRef.current) videoRef.current.currentTime = positionSec
      },
    }))

    useEffect(() => {
      const objectUrl = URL.createObjectURL(fileSystem.readBlob(uri))
      videoRef.current?.setAttribute("src", objectUrl)
      return () => URL.revokeObjectURL(objectUrl)
    }, [uri])

    useEffect(() => {
      // `play` rejects when a pause interrupts it; a decoding failure arrives through `onError`.
      if (isPlaying) videoRef.current?.play().catch(console.debug)
      else videoRef.current?.pause()
    }, [isPlaying, uri])

    function reportProgress({ currentTarget }: { currentTarget: HTMLVideoElement }): void {
      onProgress({ positionSec: currentTarget.currentTime, durationSec: currentTarget.duration })
    }

    return (
      <video
        ref={videoRef}
        className="video-surface"
        playsInline
        muted={isMuted}
        onLoadedMetadata={reportProgress}
        onTimeUpdate={reportProgress}
        onEnded={onEnd}
        onError={onError}
      />
    )
  }
}
