import { ArchiveDirectory } from "./ArchiveDirectory"
import { checkFile, type ExportJob } from "./exportJob"
import type { ZipEntry } from "./streamZip"
import type { Album } from "../vault/albumQueries"
import { iterateAlbumItems } from "../vault/itemQueries"
import { getTypedFileName } from "../vault/mediaTypes"

export async function* iterateAlbumEntries(
  job: ExportJob,
  albums: Album[],
): AsyncGenerator<ZipEntry> {
  const { vault, signal } = job
  const albumsDirectory = new ArchiveDirectory("Albums")
  for (const album of albums) {
    const directory = albumsDirectory.createSubdirectory(album.name)
    for await (const item of iterateAlbumItems(vault, album.id)) {
      const path = directory.allocatePath(getTypedFileName(item))
      if (await checkFile(job, item, path)) {
        yield {
          path,
          modifiedAt: item.takenAt,
          chunks: vault.files.decryptChunks(item, { signal }),
        }
      }
    }
  }
}
