// Independent ZIP implementations to check ours against.
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const READ_SCRIPT = `
import base64, io, json, sys, zipfile
archive = zipfile.ZipFile(io.BytesIO(sys.stdin.buffer.read()))
print(json.dumps({name: base64.b64encode(archive.read(name)).decode() for name in archive.namelist()}))
`;

const WRITE_SCRIPT = `
import base64, io, json, sys, zipfile
output = io.BytesIO()
with zipfile.ZipFile(output, 'w', getattr(zipfile, sys.argv[1])) as archive:
    for name, content in json.load(sys.stdin):
        archive.writestr(name, base64.b64decode(content))
sys.stdout.buffer.write(output.getvalue())
`;

function runTool(command, args, options) {
  return execFileSync(command, args, {maxBuffer: 64e6, ...options});
}

function withDirectory(files, runTask) {
  const directory = fs.mkdtempSync(path.join(tmpdir(), 'riffleaf-zip-'));
  try {
    for (const [name, content] of Object.entries(files)) {
      const filePath = path.join(directory, name);
      fs.mkdirSync(path.dirname(filePath), {recursive: true});
      fs.writeFileSync(filePath, content);
    }
    return runTask(directory);
  } finally {
    fs.rmSync(directory, {recursive: true});
  }
}

/** Returns the entries of `zip` as Buffers by name. Python checks each CRC. */
export function unzipWithPython(zip) {
  const output = runTool('python3', ['-c', READ_SCRIPT], {input: zip});
  return Object.fromEntries(
    Object.entries(JSON.parse(output)).map(([name, content]) => [
      name,
      Buffer.from(content, 'base64'),
    ]),
  );
}

export function zipWithPython(files, method = 'ZIP_DEFLATED') {
  const entries = Object.entries(files).map(([name, content]) => [
    name,
    Buffer.from(content).toString('base64'),
  ]);
  const input = JSON.stringify(entries);
  return runTool('python3', ['-c', WRITE_SCRIPT, method], {input});
}

/** Returns what Info-ZIP's `zip` makes of `files` with `options`. */
export function zipWithInfoZip(files, options = []) {
  return withDirectory(files, cwd => {
    runTool('zip', ['-qr', ...options, 'output.zip', '.'], {cwd});
    return fs.readFileSync(path.join(cwd, 'output.zip'));
  });
}

/** Returns the report of `unzip -t`, which throws if it finds an error. */
export function testWithInfoZip(zip) {
  return withDirectory({'input.zip': zip}, cwd =>
    runTool('unzip', ['-t', 'input.zip'], {cwd, encoding: 'utf8'}),
  );
}
