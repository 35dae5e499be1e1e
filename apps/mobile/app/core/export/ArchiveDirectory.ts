import { sanitizeFileName, splitFileName } from "../storage/fileName"

/** Allocates paths that stay inside one directory, and stay distinct on every file system. */
export class ArchiveDirectory {
  /** The highest suffix given so far to each name, by its comparison key. */
  private readonly suffixes = new Map<string, number>()

  constructor(private readonly path: string) {}

  allocatePath(preferredName: string): string {
    const baseName = sanitizeFileName(preferredName.normalize("NFC"))
    const { stem, extension } = splitFileName(baseName)
    let name = baseName
    let suffix = this.suffixes.get(getComparisonKey(baseName)) ?? 1
    while (this.suffixes.has(getComparisonKey(name))) name = `${stem} (${++suffix})${extension}`
    this.suffixes.set(getComparisonKey(name), 1).set(getComparisonKey(baseName), suffix)
    return `${this.path}/${name}`
  }

  createSubdirectory(preferredName: string): ArchiveDirectory {
    return new ArchiveDirectory(this.allocatePath(preferredName))
  }
}

/** macOS and Windows ignore case. Converting both ways also unifies pairs such as `ς` and `σ`. */
function getComparisonKey(name: string): string {
  return name.toLowerCase().toUpperCase()
}
