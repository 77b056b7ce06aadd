import { FileDown, ImagePlus, X } from 'lucide-react';
import { useRef, type ReactNode } from 'react';
import type { ChatText } from '../../src/page-server/answers.ts';

export interface ChosenFile {
  name: string;
  contentType: string;
  base64: string;
}

function readFile(file: File): Promise<ChosenFile> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onerror = reject;
    reader.onload = () =>
      resolve({
        name: file.name,
        contentType: file.type || 'application/octet-stream',
        base64: (reader.result as string).split(',')[1] ?? '',
      });
    reader.readAsDataURL(file);
  });
}

export function AttachButton({ onAdd }: { onAdd: (files: ChosenFile[]) => void }): ReactNode {
  const chooser = useRef<HTMLInputElement>(null);
  return (
    <>
      <button
        className="button"
        aria-label="Add pictures or files"
        onClick={() => chooser.current?.click()}
      >
        <ImagePlus size={24} />
      </button>
      <input
        ref={chooser}
        hidden
        multiple
        type="file"
        onChange={({ target }) => {
          void Promise.all([...(target.files ?? [])].map(readFile)).then(onAdd);
          target.value = '';
        }}
      />
    </>
  );
}

interface ChosenFilesProps {
  files: ChosenFile[];
  onChange: (files: ChosenFile[]) => void;
}

export function ChosenFiles({ files, onChange }: ChosenFilesProps): ReactNode {
  return (
    <div className="files">
      {files.map((file, index) => (
        <button
          key={index}
          className="button"
          aria-label={`Remove ${file.name}`}
          onClick={() => onChange(files.filter((other) => other !== file))}
        >
          <span>{file.name}</span>
          <X size={16} />
        </button>
      ))}
    </div>
  );
}

export function TextFiles({ files }: Pick<ChatText, 'files'>): ReactNode {
  return (
    <div className="files">
      {files.map(({ url, contentType }) =>
        contentType.startsWith('image/') ? (
          <img key={url} src={url} alt="Attached to the text" />
        ) : (
          <a key={url} className="button" href={url}>
            <FileDown size={16} />
            <span>{contentType}</span>
          </a>
        ),
      )}
    </div>
  );
}
