summary: Cryptography hides data, reveals tampering and proves identity. The exam asks you to pick the right tool, and the right key, for each job.
sections:
  - heading: Two kinds of encryption
    body:
      - Symmetric ciphers such as AES use one shared key and are fast. Asymmetric algorithms such as RSA and ECC are slower but need no shared secret, because each person has a public key to hand out and a private key to keep.
      - ECC matches the strength of RSA with far shorter keys. Encrypt with the recipient's public key, and sign with your own private key.
      - TLS combines both kinds. The two sides agree on a session key with Diffie-Hellman, and a symmetric cipher then carries the data. Using fresh values for each session gives forward secrecy, so a server key stolen later cannot unlock old traffic.
      - Stored data can be encrypted by disk, partition, volume, file, database or record.
  - heading: Hashes and signatures
    body:
      - A hash is a one-way fingerprint of data. MD5 and SHA-1 are retired because attackers can craft a collision, meaning two inputs with the same hash.
      - An HMAC adds a shared key, while a digital signature uses a private key and so gives non-repudiation. For passwords, a random value called a salt defeats rainbow tables of precomputed hashes, and key stretching slows each guess. A blockchain links records by their hashes, so that edits show.
  - heading: Certificates
    body:
      - A certificate binds a name to a public key. You send a certificate signing request (CSR) to a certificate authority (CA), which signs the certificate, and clients follow the chain through intermediates to a root that they trust.
      - A self-signed certificate has no such backing. A wildcard covers one level of subdomains, and the Subject Alternative Name field lists several names.
      - If a private key leaks, revoke its certificate. Key escrow keeps spare decryption keys with a trusted party.
contrasts:
  - heading: Where do the keys live?
    terms:
      - term: TPM
        cue: A chip serving one computer and measuring its boot.
      - term: HSM
        cue: Tamper-resistant hardware serving many systems.
      - term: Secure enclave
        cue: An isolated part of a processor.
      - term: Key management system
        cue: Creates, rotates and retires keys centrally.
  - heading: Has it been revoked?
    terms:
      - term: CRL
        cue: The client downloads a list.
      - term: OCSP
        cue: The client asks about one certificate.
      - term: OCSP stapling
        cue: The server delivers the signed answer itself.
  - heading: Which obfuscation?
    terms:
      - term: Steganography
        cue: Hides data inside an innocent file.
      - term: Tokenization
        cue: Swaps a value for a substitute that a vault maps back.
      - term: Data masking
        cue: Replaces characters with filler.
sources:
  - RFC 4949, "asymmetric cryptography"
  - OWASP Password Storage Cheat Sheet, "Salting"
