export interface PdfViewProps {
  localPath: string;
  /** From 1. */
  page: number;
  onPage: (page: number) => void;
  onLoad: (pageCount: number) => void;
  onError: () => void;
}
