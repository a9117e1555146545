summary: To protect data, first know what it is, how much its loss would hurt, what state it is in and where it lives. Those answers point to the method.
sections:
  - heading: Types of data
    body:
      - Regulated data comes with outside rules. It includes personal data (PII), health records (PHI) and payment card data.
      - Intellectual property covers patents, copyrights, trademarks and trade secrets, and a trade secret is protected only while it is kept secret. Legal and financial information bring duties of their own. Data that people cannot read, such as a barcode, is merely encoded and needs the same care as plain text.
  - heading: Classifications
    body:
      - A label reflects the harm that exposure or loss would cause, and tools such as data loss prevention (DLP) rely on it. Names vary between organizations.
      - Public data may be seen by anyone but still needs integrity. Sensitive is a broad word for anything whose exposure would do damage. Confidential data is for those with a business need, and restricted data usually has the tightest limits. Private data describes individuals. Critical data is what the business cannot run without.
  - heading: Location
    body:
      - Data sovereignty means that data falls under the laws of the country where it is stored, and that includes backups. Geolocation works out where a user or device is. Geographic restrictions use that position to allow or refuse access.
  - heading: Choosing a method
    body:
      - First ask whether the original value must ever come back. If so, use encryption or tokenization. If it only needs to be checked, hash it, and if people need to see just part of it, mask it.
      - Then limit the reach of a breach. Segmentation keeps sets of data apart, and permission restrictions admit only those who need to know. Obfuscation makes content hard to follow but only slows an analyst.
contrasts:
  - heading: Which state?
    terms:
      - term: At rest
        cue: On storage, protected by disk, file or database encryption.
      - term: In transit
        cue: Crossing a network, protected by TLS or IPsec. The HSTS header keeps browsers on HTTPS.
      - term: In use
        cue: In memory being processed, protected by a secure enclave.
  - heading: Can the original come back?
    terms:
      - term: Encryption
        cue: Yes, for anyone with the key.
      - term: Tokenization
        cue: Yes, but only through the vault.
      - term: Masking
        cue: Not from what is shown.
      - term: Hashing
        cue: No, though a short or predictable value can be guessed and compared.
sources:
  - NIST SP 800-53 Rev. 5, SC-28
  - NIST SP 800-53 Rev. 5, SC-8
