// A throwaway certificate authority, made with the openssl command.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export function authorityIn(folder: string, authorityName = 'authority') {
  function issue(name: string, signing: string[]) {
    const [certFile, keyFile] = [join(folder, `${name}.crt`), join(folder, `${name}.key`)];
    const key = ['-newkey', 'ec', '-pkeyopt', 'ec_paramgen_curve:P-256', '-nodes', '-keyout', keyFile];
    const subject = ['-subj', `/CN=${name}`, '-addext', 'subjectAltName=IP:127.0.0.1'];
    execFileSync('openssl', ['req', '-x509', ...key, ...subject, ...signing, '-out', certFile], { stdio: 'ignore' });
    return { certFile, keyFile, cert: readFileSync(certFile), key: readFileSync(keyFile) };
  }
  const authority = issue(authorityName, []);
  return {
    ...authority,
    issue: (name: string) => issue(name, ['-CA', authority.certFile, '-CAkey', authority.keyFile]),
  };
}
