import {FLAG_UTF8_NAME} from './zip_format';

const HOST_SYSTEM_DOS = 0;

// The bytes 0x80 to 0xff of code page 437.
const CP437_UPPER_HALF =
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐' +
  '└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\u00a0';

function decodeCp437(bytes) {
  return Array.from(bytes, byte =>
    byte < 0x80 ? String.fromCharCode(byte) : CP437_UPPER_HALF[byte - 0x80],
  ).join('');
}

/**
 * Returns the name in `bytes`, in the encoding that its header declares. Windows
 * uses the format's default, code page 437, unless it sets the UTF-8 flag. macOS
 * writes UTF-8 without the flag.
 */
export function decodeEntryName(bytes, {flags, hostSystem}) {
  const isCp437 = hostSystem === HOST_SYSTEM_DOS && !(flags & FLAG_UTF8_NAME);
  const name = isCp437 ? decodeCp437(bytes) : bytes.toString('utf8');
  // PowerShell separates with backslashes, and macOS decomposes accents.
  return name.replace(/\\/g, '/').normalize('NFC');
}
