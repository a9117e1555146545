- id: cctv-private-camera-system
  objective: "1.2"
  kind: acronym
  prompt: What does CCTV give a site's security staff?
  answer: Live and recorded video from their own cameras
  explanation: The pictures go to a limited set of monitors and recorders instead of being broadcast. Visible cameras deter, and the footage serves as a detective control.
  wrong:
    - option: A log of the badges used at each door
      note: RFID readers supply that record, and it holds no pictures.
    - option: Video meetings with staff at other sites
      note: Two-way meetings are VTC.
    - option: Control of the building's temperature and airflow
      note: Climate is the job of HVAC.
  version: 2

- id: ptz-camera-follows-subject
  objective: "1.2"
  kind: acronym
  prompt: A guard wants to steer one camera from her desk to follow a person across the yard, then magnify the face. Which abbreviation describes the kind of camera she needs?
  answer: PTZ
  explanation: Motors let an operator swing the camera sideways, angle it up or down and close in. It sees only where it is pointing, so fixed cameras should still cover the entrances.
  wrong:
    - option: CCTV
      note: That is the video system as a whole, whose cameras may all be fixed.
    - option: UAV
      note: That would put the camera on an aircraft.
    - option: IoT
      note: That says a device is networked, not that it can be aimed.

- id: uat-users-sign-off
  objective: "1.3"
  kind: acronym
  prompt: A change plan includes UAT before go-live. What does that step establish?
  answer: That the system does what its users need
  explanation: The people who will rely on the system try real tasks in it and sign off. Their results go to the approvers as evidence, but they do not replace security testing.
  wrong:
    - option: That no account is behaving abnormally
      note: Unusual account behavior is found by UBA.
    - option: How much an outage would cost the business
      note: Outage costs are estimated in a BIA.
    - option: That the settings match a hardening benchmark
      note: Settings are compared by a SCAP scan.

- id: cbc-mixes-in-previous-ciphertext
  objective: "1.4"
  kind: acronym
  prompt: Which AES mode combines each 16 bytes of plaintext with the previous 16 bytes of ciphertext before encrypting them, and needs padding at the end?
  answer: CBC
  explanation: Linking each piece to the one before hides repeated plaintext, and an IV starts the sequence. The mode does not detect tampering, and TLS 1.3 dropped it after years of padding attacks.
  wrong:
    - option: ECB
      note: That encrypts every piece alone, with no link to its neighbor.
    - option: GCM
      note: That builds a keystream from a counter and needs no padding.
    - option: CFB
      note: That encrypts the previous ciphertext first and mixes in the plaintext afterward.
  source: RFC 4949, "cipher block chaining"

- id: cfb-keystream-from-ciphertext
  objective: "1.4"
  kind: acronym
  prompt: How does CFB mode make a block cipher behave like a stream cipher?
  answer: It encrypts earlier ciphertext to get keystream
  explanation: The keystream is combined with the plaintext by XOR, so data can be sent in pieces smaller than a block with no padding. It gives confidentiality only.
  wrong:
    - option: It encrypts a running count to get keystream
      note: A sequence of numbers drives CTM.
    - option: It encrypts each block on its own
      note: Independent blocks are ECB, which yields no keystream.
    - option: It adds an authentication tag to the data
      note: The tag is a feature of GCM and has nothing to do with streaming.
  source: RFC 4949, "cipher feedback"

- id: ctm-encrypts-sequence-numbers
  objective: "1.4"
  kind: acronym
  prompt: In CTM, what is fed into the block cipher to produce the keystream?
  answer: A value that increases with each block
  explanation: Counter mode, more often written CTR, makes every block independent, so blocks can be processed in parallel. Using the same counter value twice with one key exposes the plaintext.
  wrong:
    - option: The previous block of ciphertext
      note: Feeding ciphertext back in is CFB.
    - option: The plaintext block by itself
      note: ECB encrypts the plaintext directly.
    - option: The plaintext mixed with earlier ciphertext
      note: That is the input to the cipher in CBC.
  source: RFC 4949, "counter mode"

- id: des-withdrawn-56-bit-cipher
  objective: "1.4"
  kind: acronym
  prompt: Which symmetric cipher, adopted by the US government in the 1970s, was withdrawn because its 56-bit key can be found by brute force?
  answer: DES
  explanation: Purpose-built hardware recovered a key in under three days in 1998. Running the cipher three times bought some years, and AES has now replaced both.
  wrong:
    - option: RC4
      note: That stream cipher fell to biases in its output, not to a fixed short key.
    - option: IDEA
      note: That came from Switzerland in the 1990s with a 128-bit key.
    - option: DSA
      note: That is an asymmetric algorithm for signing.
  source: NIST SP 800-175B Rev. 1, section 3.2.1.1

- id: dhe-fresh-secret-each-session
  objective: "1.4"
  kind: acronym
  prompt: What does DHE contribute to a TLS connection?
  answer: A shared secret agreed from single-use key pairs
  explanation: Both sides throw their temporary keys away after the handshake, which gives forward secrecy. The exchange proves nobody's identity, so the server also signs its half.
  wrong:
    - option: A signature that proves the server's identity
      note: RSA or ECDSA does the signing.
    - option: Fast encryption of the application data
      note: A symmetric cipher such as AES carries the data.
    - option: A check that the certificate is not revoked
      note: Revocation status comes from OCSP.
  source: NIST CSRC Glossary, "DH" (SP 800-113)

- id: dsa-signs-only
  objective: "1.4"
  kind: acronym
  prompt: Which job was DSA designed to do?
  answer: Signing data
  explanation: Unlike RSA, this public key algorithm cannot encrypt. NIST no longer approves it for making new signatures, though its elliptic curve relative remains in wide use.
  wrong:
    - option: Encrypting files
      note: The similarly named DES was built for that.
    - option: Agreeing on keys
      note: Key agreement is what DHE performs.
    - option: Stretching passwords
      note: PBKDF2 is the algorithm for slowing password guesses.
  source: RFC 4949, "Digital Signature Algorithm"

- id: ecdsa-short-key-signatures
  objective: "1.4"
  kind: acronym
  prompt: A web server's certificate holds a P-256 public key. Which algorithm does the server use with the matching private key to sign its TLS handshakes?
  answer: ECDSA
  explanation: It signs with elliptic curve keys, so a 256-bit key is about as strong as a 3,072-bit RSA key. Certificates are smaller and signing is faster.
  wrong:
    - option: ECDHE
      note: That uses the same curves to agree on a secret and signs nothing.
    - option: RSA
      note: Its keys are built from large primes and run to thousands of bits.
    - option: HMAC
      note: That needs a secret that both sides share, not a key pair.
  source: RFC 4949, "Elliptic Curve Digital Signature Algorithm"

- id: efs-per-user-file-encryption
  objective: "1.4"
  kind: acronym
  prompt: Which NTFS feature makes a chosen folder unreadable without one user's own key, even to other people who sign in to the same running Windows PC?
  answer: EFS
  explanation: It protects individual files with keys tied to the user's certificate. If that key is lost and no recovery agent was set up, the files are gone for good.
  wrong:
    - option: FDE
      note: That unlocks the whole drive for everyone once the PC has started.
    - option: FACL
      note: Permissions involve no key, and an administrator can override them.
    - option: SED
      note: That is drive hardware, which knows nothing of users or folders.
  source: NIST SP 800-111, section 3.1.3

- id: idea-legacy-block-cipher
  objective: "1.4"
  kind: acronym
  prompt: An old PGP configuration lists IDEA. What kind of algorithm is it?
  answer: A symmetric block cipher
  explanation: It works on 64-bit blocks with a 128-bit key and encrypted the message body in early PGP. Its small block size is one reason that AES is used instead today.
  wrong:
    - option: A cryptographic hash function
      note: In PGP that role went to algorithms such as MD5 and RIPEMD.
    - option: A digital signature scheme
      note: PGP signed with RSA or DSA.
    - option: A key agreement method
      note: That describes DHE, which encrypts no data itself.
  source: RFC 4949, "International Data Encryption Algorithm"

- id: iv-varies-repeated-messages
  objective: "1.4"
  kind: acronym
  prompt: What is the purpose of the IV that is sent along with an encrypted message?
  answer: To make identical plaintexts encrypt differently
  explanation: It gives the cipher a fresh starting state for each message under the same key. It need not be secret, but repeating it leaks information, as WEP's 24-bit values showed.
  wrong:
    - option: To protect the data key in storage
      note: Wrapping another key is the job of a KEK.
    - option: To reveal whether the message was altered
      note: Tampering is detected by an HMAC or a similar tag.
    - option: To name the algorithm that was used
      note: Algorithms are identified by an OID.
  source: RFC 4949, "initialization value"

- id: mac-keyed-integrity-tag
  objective: "1.4"
  kind: acronym
  prompt: In cryptography, what does a valid MAC on a message tell the receiver?
  answer: It is unaltered and came from a holder of the shared key
  explanation: The sender computes the tag from the message and a secret, and the receiver repeats the calculation. HMAC is the most common way to build one.
  wrong:
    - option: It was signed by one person, who cannot later deny it
      note: Non-repudiation takes a private key, as in ECDSA.
    - option: It could not have been read by anyone along the way
      note: Secrecy comes from a cipher such as AES, and a tag hides nothing.
    - option: It has no accidental errors but could be forged
      note: That is all that a keyless CRC can show.
  source: NIST CSRC Glossary, "message authentication code (MAC)" (SP 800-108 Rev. 1)
  senses: { MAC: Message Authentication Code }

- id: oid-dotted-number-in-certificate
  objective: "1.4"
  kind: acronym
  prompt: A certificate marks its permitted use, server authentication, with the dotted number 1.3.6.1.5.5.7.3.1. What is such a globally unique number called?
  answer: OID
  explanation: Each number is a path through a tree of registered names. Certificates use them for algorithms, extensions and policies, and SNMP uses them for the values that it polls.
  wrong:
    - option: URI
      note: That names a resource with text that begins with a scheme.
    - option: ESN
      note: That was a hardware number in older mobile phones.
    - option: CVE
      note: Those entries name vulnerabilities by year and sequence number.
  source: RFC 4949, "object identifier"

- id: pem-text-certificate-format
  objective: "1.4"
  kind: acronym
  prompt: Which file format stores a certificate or key as Base64 text between a BEGIN line and an END line?
  answer: PEM
  explanation: The name survives from an abandoned secure email standard. Because the same wrapping is used for private keys, read the BEGIN line before sharing such a file.
  wrong:
    - option: P12
      note: That is a binary, password-protected bundle.
    - option: XML
      note: That marks its structure with tags in angle brackets.
    - option: PCAP
      note: That holds recorded network packets.

- id: pkcs-numbered-formats
  objective: "1.4"
  kind: acronym
  prompt: "In which numbered family of specifications does #10 define a certificate request, #11 an interface to hardware tokens and #12 a bundle for a certificate and its private key?"
  answer: PKCS
  explanation: RSA Laboratories began the series so that different vendors' products could exchange keys and certificates. File extensions such as .p12 and .p7b come from its numbers.
  wrong:
    - option: FIPS
      note: Those are US federal standards, with numbers such as 140 and 197.
    - option: SCAP
      note: That suite describes configuration and vulnerability checks.
    - option: PKI
      note: That is the system of authorities that uses these formats.
  source: RFC 4949, "Public-Key Cryptography Standards"

- id: ra-recovers-encrypted-data
  objective: "1.4"
  kind: acronym
  prompt: Before it lets staff use EFS, a company appoints an RA, who plays no part in issuing certificates. What is this person authorized to do?
  answer: Decrypt data when its owner's key is lost
  explanation: A recovery agent holds a key of its own or may retrieve escrowed ones. The power is so broad that its use is logged and often needs two people.
  wrong:
    - option: Decide how each file is to be classified
      note: Classification is decided by the data owner.
    - option: Advise on compliance with privacy law
      note: That advice comes from the DPO.
    - option: Tune and back up the company's databases
      note: Database upkeep falls to the DBA.
  source: NIST CSRC Glossary, "Key-recovery agent" (SP 800-152)
  senses: { RA: Recovery Agent }

- id: ra-vets-certificate-applicants
  objective: "1.4"
  kind: acronym
  prompt: Which PKI component checks the identity of each applicant and approves the request, but signs no certificates itself?
  answer: RA
  explanation: A registration authority takes the vetting work off the issuer. It can sit close to the applicants, in HR or a branch office, while the signing key stays in one protected place.
  wrong:
    - option: CA
      note: That is the component that does sign.
    - option: CRL
      note: That is a list of certificates withdrawn after issue.
    - option: KDC
      note: That issues Kerberos tickets and is no part of a PKI.
  source: RFC 4949, "registration authority"
  senses: { RA: Registration Authority }

- id: race-program-behind-ripemd
  objective: "1.4"
  kind: acronym
  prompt: The hash function RIPEMD takes its first letter from RACE. What was RACE?
  answer: A European telecommunications research program
  explanation: It funded work on broadband networks from the late 1980s, including a project that evaluated integrity algorithms. The name refers to the sponsor and is not itself a cipher or a hash.
  wrong:
    - option: A US government competition for new algorithms
      note: NIST ran such contests, which produced AES and SHA-3.
    - option: An international committee for network standards
      note: The IEEE runs such a committee, known for the 802 series.
    - option: A university project in distributed campus computing
      note: That was Project Athena, which produced Kerberos.

- id: ripemd-hash-outside-sha
  objective: "1.4"
  kind: acronym
  prompt: Which family of hash functions was designed by academics in Europe, independently of the NSA, and is best known in a 160-bit version used in Bitcoin addresses?
  answer: RIPEMD
  explanation: Like any hash, it turns input of any size into a fixed-length digest for checking integrity. It is far less common than SHA-2 and is not approved by NIST.
  wrong:
    - option: SHA-1
      note: That also gives 160 bits, but the NSA designed it.
    - option: MD5
      note: That American design gives a 128-bit digest.
    - option: PBKDF2
      note: That repeats another hash to stretch passwords.

- id: xor-undoes-itself
  objective: "1.4"
  kind: acronym
  prompt: Which bitwise operation outputs 1 only when its two inputs differ, and is used by stream ciphers to combine plaintext with keystream?
  answer: XOR
  explanation: Applying the same keystream a second time restores the original, so one operation both encrypts and decrypts. Malware often uses it with a short fixed key as cheap obfuscation.
  wrong:
    - option: AND
      note: That gives 1 only when both inputs are 1, and it cannot be undone.
    - option: OR
      note: That also gives 1 when both inputs are 1, so the plaintext could not be recovered.
    - option: NAND
      note: That also gives 1 when both inputs are 0.
  source: NIST CSRC Glossary, "exclusive-OR" (NISTIR 8459)

- id: san-names-browser-checks
  objective: "1.4"
  kind: acronym
  prompt: What does a browser look for in the SAN extension of a site's certificate?
  answer: The host name that the user asked for
  explanation: Current browsers ignore the older common name field, so a name missing from this list causes a mismatch warning. The list can hold many names, wildcards and IP addresses.
  wrong:
    - option: The address for checking revocation
      note: Other extensions point to the CRL or the OCSP responder.
    - option: The authority that signed the certificate
      note: The CA is named in the issuer field.
    - option: The purposes for which the key may be used
      note: Each purpose is an OID in the extended key usage field.
  source: OWASP Transport Layer Security Cheat Sheet, "Use Correct Domain Names"
  senses: { SAN: Subject Alternative Name }

- id: attack-catalog-of-behavior
  objective: "2.1"
  kind: acronym
  prompt: What do analysts use ATT&CK for?
  answer: Describing how intruders behave
  explanation: MITRE's matrix arranges methods seen in real intrusions under goals such as persistence and exfiltration. Teams use it to profile threat groups and to find gaps in their detections.
  wrong:
    - option: Scoring how severe a flaw is
      note: Severity scores come from CVSS.
    - option: Giving each known flaw an identifier
      note: Identifiers come from CVE, another MITRE project.
    - option: Transporting threat feeds between servers
      note: Feeds travel over TAXII.
  source: NIST SP 800-82 Rev. 3, section D.3.5

- id: im-chat-as-vector
  objective: "2.2"
  kind: acronym
  prompt: Which abbreviation names the threat vector made up of real-time chat services such as Slack, Teams and WhatsApp?
  answer: IM
  explanation: Chat feels informal and urgent, so people click with less thought than in email. Its links and files also bypass the mail gateway, which makes limits on outside contacts worthwhile.
  wrong:
    - option: SMS
      note: Those texts are carried by the phone network itself, with no chat service.
    - option: SMTP
      note: That carries email, which waits in a mailbox.
    - option: IRC
      note: That is one old chat protocol, and none of these services is built on it.
  source: NIST CSRC Glossary, "Instant Messaging (IM)" (SP 800-101 Rev. 1)

- id: mms-carrier-picture-messages
  objective: "2.2"
  kind: acronym
  prompt: Which carrier technology, dating from the early 2000s, extended texting to pictures and video, and so lets an attacker send a malformed media file to any phone number?
  answer: MMS
  explanation: Phones that fetch and preview these attachments automatically have been exploited without a tap. Turning off automatic retrieval and patching promptly reduce the risk.
  wrong:
    - option: SMS
      note: That carries only short text.
    - option: NFC
      note: That works across a few centimeters and uses no phone number.
    - option: RTP
      note: That streams live audio and video during a call.
  source: NIST CSRC Glossary, "Multimedia Messaging Service (MMS)" (SP 800-101 Rev. 1)

- id: p2p-sharing-without-server
  objective: "2.2"
  kind: acronym
  prompt: Which abbreviation describes file-sharing networks, such as BitTorrent, in which users' computers fetch data directly from one another?
  answer: P2P
  explanation: Nobody vets what is shared, so such networks spread Trojans and can expose a user's own folders. Some botnets use the same design because it leaves no central server to take down.
  wrong:
    - option: FTP
      note: That moves files between a client and a server.
    - option: PPP
      note: That carries traffic over a single link between two devices.
    - option: SaaS
      note: That puts the application and its data on a provider's servers.
  source: NIST SP 800-86, section 7.2.4

- id: pbx-toll-fraud-target
  objective: "2.2"
  kind: acronym
  prompt: Attackers run up thousands of dollars in international calls by breaking into the switch that connects a company's desk phones to each other and to outside lines. What is that system called?
  answer: PBX
  explanation: Toll fraud usually starts with a default administrator or voicemail password. Changing those, barring unneeded destinations and watching after-hours calls all limit it.
  wrong:
    - option: POTS
      note: That is the carrier's analog service, not equipment that the company runs.
    - option: MDF
      note: That is where cables terminate, and it routes no calls.
    - option: CSU
      note: That ends one leased digital line and knows nothing of extensions.

- id: utp-ordinary-copper-cable
  objective: "2.2"
  kind: acronym
  prompt: A site survey notes that an office is wired with UTP. How is that type of cable built?
  answer: Copper pairs with no foil or braid
  explanation: Unshielded twisted pair, the usual office Ethernet cable, picks up interference, leaks a little of its signal and is easy to tap. Sensitive runs go in locked conduit or use fiber.
  wrong:
    - option: Copper pairs wrapped in metal foil
      note: That is shielded twisted pair, which is used where there is electrical noise.
    - option: Glass strands that carry light
      note: That is optical fiber, which radiates no electrical signal.
    - option: One copper core inside a braided sleeve
      note: That is coaxial cable, familiar from cable television.
  source: NIST SP 800-82 Rev. 3, section 6.2.1.2

- id: vba-office-macro-language
  objective: "2.2"
  kind: acronym
  prompt: In which language are the macros in a malicious Word document written?
  answer: VBA
  explanation: These macros can start programs and download files with the user's rights. Office now blocks them by default in files from the internet, so lures coach the reader to lift the block.
  wrong:
    - option: XML
      note: That structures the document's content and runs nothing.
    - option: SQL
      note: That queries databases.
    - option: Bash
      note: That scripts the command shell on Linux.
  source: MITRE ATT&CK T1059.005

- id: html-attachment-fake-sign-in
  objective: "2.2"
  kind: acronym
  prompt: A phishing attachment opens in the browser and draws a sign-in form from tags such as <form> and <input>. In which language is the file written?
  answer: HTML
  explanation: Because the page loads from the user's own disk, the email contains no link for a filter to check. Script in such a file can also assemble malware locally, a trick known as smuggling.
  wrong:
    - option: HTTP
      note: That is the protocol that transfers pages, not what they are written in.
    - option: VBA
      note: That runs inside Office documents and not in a browser.
    - option: SAML
      note: That carries sign-in assertions from an IdP to an application and draws nothing.
  source: RFC 4949, "Hypertext Markup Language"

- id: bios-legacy-boot-firmware
  objective: "2.3"
  kind: acronym
  prompt: Which firmware, the forerunner of UEFI, tests an older PC's hardware at power-on and then starts whatever boot code it finds, with no signature check?
  answer: BIOS
  explanation: It runs before the OS, so malware planted there survives a reinstall. Secure Boot is available only when a machine starts in UEFI mode.
  wrong:
    - option: MBR
      note: That is the disk sector that this firmware loads.
    - option: TPM
      note: That chip stores keys and measurements and starts nothing.
    - option: RTOS
      note: That is a full operating system for devices with strict deadlines.
  source: MITRE ATT&CK T1542.001

- id: cms-plug-in-risk
  objective: "2.3"
  kind: acronym
  prompt: WordPress, Drupal and Joomla let people publish web pages without writing code, and are often breached through outdated plug-ins. Which class of software are they?
  answer: CMS
  explanation: One flaw in a popular plug-in exposes thousands of sites at once, so attackers scan for it within hours. Remove unused plug-ins and update the rest automatically.
  wrong:
    - option: ERP
      note: That runs finance, purchasing and inventory.
    - option: SDK
      note: That is a toolkit for people who do write code.
    - option: WAF
      note: That filters the requests sent to a site.

- id: fpga-reconfigurable-chip
  objective: "2.3"
  kind: acronym
  prompt: What sets an FPGA apart from other chips?
  answer: Its logic can be rewired after manufacture
  explanation: A configuration file defines the circuit, so hardware flaws can be fixed in place. An attacker who replaces that file changes the hardware's behavior, which is why it should be signed.
  wrong:
    - option: It packs a whole computer onto one die
      note: That level of integration defines an SoC.
    - option: It guards keys and records boot measurements
      note: Those are the duties of a TPM.
    - option: It has thousands of cores built for graphics
      note: That parallel design belongs to a GPU.

- id: sdk-third-party-code-in-app
  objective: "2.3"
  kind: acronym
  prompt: An advertising network hands app makers a bundle of libraries, tools and sample code to build into their apps. What is such a bundle called?
  answer: SDK
  explanation: Its code runs with all the permissions of the app that includes it. One malicious or flawed bundle can therefore reach every app built with it, which makes it a supply chain risk.
  wrong:
    - option: API
      note: That is only the set of calls, not the package of code and tools.
    - option: SDLC
      note: That is the series of stages that software passes through.
    - option: DLL
      note: That is a single Windows library file.

- id: seh-overwritten-by-overflow
  objective: "2.3"
  kind: acronym
  prompt: Some Windows buffer overflow exploits overwrite the address of an SEH. What is an SEH meant to do?
  answer: Take over when a program hits an error
  explanation: In 32-bit programs these addresses sit on the stack, so an attacker can replace one and then cause a fault to have it called. Windows counters this by validating the chain of handlers first.
  wrong:
    - option: Keep code in data areas from running
      note: Non-executable memory is DEP.
    - option: Load code at unpredictable addresses
      note: Shuffling the layout is ASLR.
    - option: Share one copy of code among programs
      note: Shared code lives in a DLL.
  source: MITRE ATT&CK T1622

- id: dos-single-source-outage
  objective: "2.4"
  kind: acronym
  prompt: One crafted packet from a single laptop crashes a server, so that no customer can use it. Nothing is stolen or changed. Which abbreviation names this class of attack?
  answer: DoS
  explanation: Any attack on availability belongs to this class, whether it exhausts a resource or triggers a crash. A single source can be blocked by address, which is why attackers often use many.
  wrong:
    - option: DDoS
      note: The extra letter means that many machines take part.
    - option: XSS
      note: That runs script in visitors' browsers.
    - option: APT
      note: That is an adversary who tries to stay unnoticed for months.
  source: MITRE ATT&CK T1499.004

- id: ioc-evidence-of-breach
  objective: "2.4"
  kind: acronym
  prompt: A report lists a file hash, a domain and a registry key, any of which suggests a breach if it is found on your systems. What is each such item called?
  answer: IoC
  explanation: These artifacts are easy to search for and to share. They are also easy for an attacker to change, so they go stale quickly.
  wrong:
    - option: TTP
      note: That describes how an attacker works, not a specific artifact left behind.
    - option: CVE
      note: That identifies a flaw, which may never have been exploited.
    - option: KRI
      note: That is a management measure of growing risk.
  source: NIST SP 800-150, section 2.1

- id: irc-classic-botnet-channel
  objective: "2.4"
  kind: acronym
  tags: [ports]
  prompt: An infected server connects to TCP 6667, joins a channel and waits for commands. Which old text conferencing protocol is the botnet using?
  answer: IRC
  explanation: One line typed in a channel reaches every bot at once, which made this the classic C2 method. Few businesses use the protocol now, so any such traffic deserves a look.
  wrong:
    - option: SIP
      note: That sets up calls, on ports 5060 and 5061.
    - option: IMAP
      note: That reads mailboxes and has no channels.
    - option: ICMP
      note: That has no port numbers at all.
  source: Debian netbase services list, "ircd"

- id: mbr-first-sector-bootkit
  objective: "2.4"
  kind: acronym
  prompt: A bootkit on an older PC overwrites the first sector of the disk, which holds the partition table and the code that starts the OS loader. What is that sector called?
  answer: MBR
  explanation: Code placed there runs before the OS and its defenses. Wipers attack the same sector, because destroying it leaves the machine unable to start.
  wrong:
    - option: BIOS
      note: That firmware lives in a chip on the motherboard.
    - option: NTFS
      note: That is the file system inside a partition.
    - option: UEFI
      note: That is newer firmware and no part of the disk.
  source: MITRE ATT&CK T1542.003

- id: pup-bundled-nuisance
  objective: "2.4"
  kind: acronym
  prompt: An antivirus product labels something a PUP. What has it found?
  answer: Nuisance software that the user may have agreed to
  explanation: Toolbars and adware often arrive through a prechecked box in another installer. They are not clearly malicious, so scanners report them separately and policy decides whether they go.
  wrong:
    - option: A hidden tool that gives an attacker control
      note: That is a RAT, which is plainly malware.
    - option: A known flaw in a program that is installed
      note: Flaws are reported by CVE number.
    - option: Unsolicited advertising sent through a chat app
      note: Chat spam is SPIM.

- id: rat-hidden-remote-control
  objective: "2.4"
  kind: acronym
  prompt: What does a RAT give the person who planted it?
  answer: Covert, interactive control of the computer
  explanation: It typically arrives disguised as something useful, then connects outward so that firewalls let it through. The operator can browse files, watch the screen and run commands.
  wrong:
    - option: Income from the advertisements that it displays
      note: Adware, a kind of PUP, earns money that way.
    - option: A way to run script in a site's visitors' browsers
      note: That is gained through XSS.
    - option: A flood of traffic from thousands of devices
      note: A flood on that scale is a DDoS attack.
  source: NIST SP 800-83 Rev. 1, section 2.2
  version: 2

- id: xsrf-rides-signed-in-session
  objective: "2.4"
  kind: acronym
  prompt: A scanner reports that a site is open to XSRF. What could an attacker do?
  answer: Make a signed-in user's browser submit an action
  explanation: XSRF is another spelling of CSRF. The site sees the user's own cookies on the request and cannot tell that another page triggered it, unless it also demands a secret token.
  wrong:
    - option: Run a script in pages that other users view
      note: Injected script is XSS, despite the similar letters.
    - option: Add commands to the site's database queries
      note: Tampering with queries is SQLi.
    - option: Exhaust the server's capacity
      note: Exhausting a service is DoS.
  source: NIST CSRC Glossary, "Cross-site Request Forgery (CSRF)" (SP 800-63-3)

- id: captcha-screens-out-bots
  objective: "2.4"
  kind: acronym
  prompt: After a few failed sign-ins, a site shows a CAPTCHA. What is it trying to establish?
  answer: That a person, not a script, is making the request
  explanation: The puzzle raises the cost of automated guessing without locking anyone out. It says nothing about identity, and solving services and AI can defeat it.
  wrong:
    - option: That the user holds a second kind of credential
      note: A second credential is demanded by MFA.
    - option: That the device is patched and protected
      note: Device health is checked by NAC.
    - option: That the form came from the site's own page
      note: That is shown by a token against CSRF.
  source: OWASP Credential Stuffing Prevention Cheat Sheet, "CAPTCHA"

- id: facl-named-user-permissions
  objective: "2.5"
  kind: acronym
  prompt: What does a FACL let a Linux administrator do that the basic owner, group and other permissions cannot?
  answer: Give extra named users their own rights to a file
  explanation: The setfacl command adds such entries, and getfacl shows them. A plus sign after the mode in a directory listing is the only hint that they exist, so reviews often miss them.
  wrong:
    - option: Confine even root with a mandatory policy
      note: Confining root takes SELinux.
    - option: Get an alert when a file's contents change
      note: Change alerts come from FIM.
    - option: Keep the data unreadable if the disk is stolen
      note: Permissions mean nothing on a stolen disk, which needs FDE.

- id: csp-rents-out-computing
  objective: "3.1"
  kind: acronym
  prompt: Which abbreviation names the party in the shared responsibility model that owns the data centers and rents out computing and storage on demand?
  answer: CSP
  explanation: The provider always secures the buildings, hardware and virtualization layer. How much more it takes on depends on whether the customer buys IaaS, PaaS or SaaS.
  wrong:
    - option: ISP
      note: That sells the connection to the internet.
    - option: MSSP
      note: That operates security tools for its customers.
    - option: CASB
      note: That is a customer's tool for policing use of such services.
  source: OWASP Secure Cloud Architecture Cheat Sheet, "Shared Responsibility Model"

- id: ot-controls-physical-world
  objective: "3.1"
  kind: acronym
  prompt: Which umbrella term, used in contrast with IT, covers all the systems that monitor or drive physical equipment, from factory controllers to elevators and building automation?
  answer: OT
  explanation: A fault in these systems can injure people or halt production, so safety and uptime come first. Routine IT practices such as active scanning and prompt reboots need extra care there.
  wrong:
    - option: SCADA
      note: That is one kind of such system, built for widely spread sites.
    - option: RTOS
      note: That is an operating system that some of the devices run.
    - option: ERP
      note: That is business software and sits on the IT side.
  source: NIST SP 800-82 Rev. 3, Executive Summary

- id: soc-whole-computer-on-die
  objective: "3.1"
  kind: acronym
  prompt: A smartwatch's data sheet names its SoC. What is that component?
  answer: One chip with the processor, memory and interfaces
  explanation: Putting everything together saves space and power in phones and embedded devices. No part can be swapped out, so fixes depend on firmware from the chip's maker.
  wrong:
    - option: A chip that identifies the subscriber to a carrier
      note: The subscriber's identity is held by the SIM.
    - option: An operating system that meets strict deadlines
      note: Guaranteed timing is what an RTOS offers.
    - option: A short-range radio for contactless payments
      note: Payments by tap use NFC.

- id: vlsm-subnets-of-different-sizes
  objective: "3.1"
  kind: acronym
  prompt: Which addressing technique lets a designer carve one /24 into a /25 for staff, a /27 for servers and a /30 for a router link?
  answer: VLSM
  explanation: Giving each segment only the addresses that it needs makes fine segmentation affordable. Firewall rules must then use the exact prefix of each segment.
  wrong:
    - option: VLAN
      note: That separates traffic at Layer 2 and assigns no addresses.
    - option: PAT
      note: That shares one public address among many hosts.
    - option: DHCP
      note: That hands out addresses from ranges that someone has already planned.

- id: vpc-isolated-cloud-network
  objective: "3.1"
  kind: acronym
  prompt: What does a customer get by creating a VPC?
  answer: Its own isolated network at a cloud provider
  explanation: The customer chooses the address ranges, subnets, routes and gateways. The isolation is logical, since the hardware underneath is still shared with other tenants.
  wrong:
    - option: An encrypted tunnel across the internet
      note: A tunnel is a VPN, which may be used to reach one.
    - option: A desktop that runs on a server in a data center
      note: Hosted desktops come from VDI.
    - option: A separate broadcast domain on an office switch
      note: On a physical switch, that is a VLAN.
  source: OWASP Secure Cloud Architecture Cheat Sheet, "VPCs and Subnets"

- id: vde-hosted-workspace
  objective: "3.1"
  kind: acronym
  prompt: Contractors are told that they must do all of their work in the company's VDE. What will they be using?
  answer: A desktop that runs on the company's servers
  explanation: Only screen images and input cross the network, so files stay in the data center. VDI is the name for the infrastructure that delivers such an environment.
  wrong:
    - option: An encrypted tunnel from their own laptops
      note: With only a VPN, the work would run on their own machines.
    - option: A restricted segment of the office network
      note: A separate segment is a VLAN.
    - option: A room equipped for video meetings
      note: Meeting room equipment is VTC.

- id: ah-integrity-without-secrecy
  objective: "3.2"
  kind: acronym
  prompt: What does AH do for the packets of an IPsec connection?
  answer: Proves their origin and integrity without hiding them
  explanation: It is IP protocol 51. Because it offers no confidentiality and ESP can also protect integrity, it is rarely deployed today.
  wrong:
    - option: Encrypts their payloads to defeat eavesdroppers
      note: Encryption is provided by ESP.
    - option: Negotiates the keys that will protect them
      note: Keys are negotiated by IKE.
    - option: Wraps them in a tunnel with no protection at all
      note: A bare tunnel is what GRE provides.
  source: NIST CSRC Glossary, "Authentication Header (AH)" (SP 800-77 Rev. 1)

- id: bgp-internet-route-hijack
  objective: "3.2"
  kind: acronym
  prompt: A foreign ISP announces that it has the best route to a bank's address range, and much of the internet starts sending the bank's traffic there. Which routing protocol carried the false announcement?
  answer: BGP
  explanation: Independent networks use it to tell each other which addresses they can reach, and by default they believe what they hear. Route filters and signed records of who may announce a range limit hijacking.
  wrong:
    - option: OSPF
      note: That finds routes inside one organization.
    - option: ARP
      note: That works only within a local segment.
    - option: DNS
      note: That maps names to addresses and chooses no paths.
  source: NIST CSRC Glossary, "Border Gateway Protocol" (TN 2060)

- id: chap-hashes-a-random-value
  objective: "3.2"
  kind: acronym
  prompt: Which standard PPP sign-in method has the server send a random value that the client hashes with its secret, so that the password never crosses the link?
  answer: CHAP
  explanation: A new random value each time defeats replay, and the server can repeat the test during the session. A captured exchange still allows offline guessing of a weak password.
  wrong:
    - option: PAP
      note: That sends the password itself.
    - option: LDAP
      note: That queries a directory and is not a PPP method.
    - option: TOTP
      note: That derives its code from the clock, with nothing sent by the server.
  source: RFC 4949, "Challenge Handshake Authentication Protocol"

- id: csu-ends-leased-line
  objective: "3.2"
  kind: acronym
  prompt: An old network diagram shows a CSU just outside a branch's router. What does that device do?
  answer: Terminates a leased digital line
  explanation: It sits where a carrier circuit such as a T1 enters the premises, conditioning the signal and answering line tests. It neither filters nor encrypts.
  wrong:
    - option: Switches calls between desk phones
      note: Internal calls go through a PBX.
    - option: Distributes power within the rack
      note: Rack power comes from a PDU.
    - option: Filters traffic and scans for malware
      note: An all-in-one security box is a UTM.

- id: dnat-publishes-inside-server
  objective: "3.2"
  kind: acronym
  prompt: What is a DNAT rule on a perimeter firewall typically used for?
  answer: Steering inbound traffic to an internal server
  explanation: Often called port forwarding, it rewrites the address to which a packet is going. Each such rule exposes an inside host to the internet, so it needs the same review as an allow rule.
  wrong:
    - option: Letting outbound clients share an address
      note: Outbound sharing rewrites the source, as PAT does.
    - option: Wrapping packets to cross another network
      note: GRE wraps a packet and leaves its addresses unchanged.
    - option: Looking up the address for a name
      note: Name lookups are DNS.
  source: NIST SP 800-41 Rev. 1, section 3.2

- id: dsl-broadband-on-phone-wires
  objective: "3.2"
  kind: acronym
  prompt: Which family of broadband technologies carries internet traffic over existing copper telephone wiring, at frequencies above those used for voice?
  answer: DSL
  explanation: It is a cheap link for small branches or as a backup, though speed falls with distance from the carrier's equipment. It has no encryption of its own, so business traffic needs a VPN.
  wrong:
    - option: POTS
      note: That is the analog voice service on the same wires.
    - option: MPLS
      note: That steers traffic inside a carrier's core network.
    - option: SSL
      note: That is an obsolete encryption protocol and no kind of link.

- id: icmp-ping-and-errors
  objective: "3.2"
  kind: acronym
  tags: [ports]
  prompt: Which protocol must a firewall permit for ping to work and for "destination unreachable" errors to get back to a sender?
  answer: ICMP
  explanation: It has message types instead of ports, so rules allow or deny it by type. Blocking all of it hinders scanning but also breaks useful error reporting.
  wrong:
    - option: SNMP
      note: That polls devices for statistics over UDP.
    - option: SMTP
      note: Its bounce messages concern undeliverable email.
    - option: ARP
      note: That finds hardware addresses and never crosses a router.
  source: NIST SP 800-41 Rev. 1, section 4.1.4

- id: idf-floor-wiring-closet
  objective: "3.2"
  kind: acronym
  prompt: On each floor of an office tower, a closet gathers the cables from that floor's wall jacks and links them to the building's central wiring room. What is such a closet called?
  answer: IDF
  explanation: Anyone who gets inside can tap or repatch a whole floor's connections. These closets need locks and access logs, and should not double as storerooms.
  wrong:
    - option: MDF
      note: That is the central room to which the closets connect.
    - option: DMZ
      note: That is a network zone for public servers and not a place.
    - option: PDU
      note: That is the power strip in a rack.

- id: ieee-publishes-802-standards
  objective: "3.2"
  kind: acronym
  prompt: Which professional body publishes the 802 family of network standards, including 802.1X and 802.11?
  answer: IEEE
  explanation: "Its standards cover the lowest layers of a network: 802.3 is Ethernet, 802.11 is Wi-Fi, 802.1Q is VLAN tagging and 802.1X is port authentication."
  wrong:
    - option: NIST
      note: That US agency's series is numbered 800.
    - option: ISO
      note: Its security standards are the 27000 series.
    - option: OWASP
      note: That community writes guidance on application security.
  source: NIST SP 800-175B Rev. 1, section 2.3.2

- id: man-spans-one-city
  objective: "3.2"
  kind: acronym
  prompt: A local government links its offices, libraries and schools across one city with fiber. Which abbreviation describes a network of that geographic size?
  answer: MAN
  explanation: It is larger than a campus network and smaller than a wide area one. Its cables run through public streets and carriers' facilities, so sensitive traffic on it should be encrypted.
  wrong:
    - option: LAN
      note: That covers one building or site.
    - option: WLAN
      note: That is a local network joined by radio.
    - option: VLAN
      note: That is a logical division of a switch and implies no distance.

- id: mdf-where-outside-lines-enter
  objective: "3.2"
  kind: acronym
  prompt: What is found at a building's MDF?
  answer: The point where carrier lines meet the inside cabling
  explanation: Every floor's wiring closet connects back to this room. That makes it a single point of failure and the best place for a wiretap, so it needs strong physical security.
  wrong:
    - option: The patch panels for one floor's wall jacks
      note: A single floor is served by an IDF.
    - option: The batteries that carry servers through an outage
      note: Batteries are in the UPS.
    - option: The shared machine that prints, scans and faxes
      note: That is an MFD, with the letters in another order.

- id: mpls-separates-without-encrypting
  objective: "3.2"
  kind: acronym
  prompt: Which carrier technology links a company's sites by forwarding packets along preset paths according to short tags, keeping customers apart without encrypting their traffic?
  answer: MPLS
  explanation: Such circuits are sold as private, but the carrier and anyone who taps its network can read the traffic. Sensitive data still needs IPsec or TLS on top.
  wrong:
    - option: SD-WAN
      note: That is an overlay of encrypted tunnels across any kind of link.
    - option: OSPF
      note: That calculates routes and carries no customer traffic.
    - option: PPTP
      note: That is an obsolete remote access tunnel.
  source: NIST SP 800-77 Rev. 1, section 2.3

- id: mtu-largest-packet-on-link
  objective: "3.2"
  kind: acronym
  prompt: Small packets cross a new VPN, but large ones vanish because the tunnel's extra headers push them past the link's 1,500-byte limit. What is that limit called?
  answer: MTU
  explanation: Oversized packets must be fragmented or dropped. Senders learn the limit from ICMP messages, so a firewall that blocks all of those causes exactly this fault.
  wrong:
    - option: MTD
      note: That limits how long a business process may be down.
    - option: VLSM
      note: That concerns the size of subnets, not of packets.
    - option: BPDU
      note: That is a message that switches exchange to prevent loops.
  source: NIST SP 800-77 Rev. 1, section 6.6
  version: 2

- id: pap-sends-cleartext
  objective: "3.2"
  kind: acronym
  prompt: Which PPP sign-in method sends the user's name and secret across the link exactly as typed?
  answer: PAP
  explanation: Anyone who can capture the exchange has the credentials. It is tolerable only inside an encrypted tunnel, such as the one that EAP-TTLS sets up.
  wrong:
    - option: CHAP
      note: That sends a hash computed from a challenge.
    - option: PEAP
      note: That protects the sign-in inside TLS.
    - option: MS-CHAP
      note: Microsoft's variant is weak, but it sends a computed response.
  source: RFC 4949, "Password Authentication Protocol"

- id: pat-shares-one-public-address
  objective: "3.2"
  kind: acronym
  prompt: What does PAT do for an office network?
  answer: Lets many hosts share one public address
  explanation: The gateway gives each outbound connection its own source port and uses that number to route the replies. It conserves addresses but is no substitute for firewall rules.
  wrong:
    - option: Tells browsers which proxy to use
      note: Proxy selection is scripted in a PAC file.
    - option: Gives each host an address when it joins
      note: Leases are handed out by DHCP.
    - option: Checks the health of devices before admitting them
      note: Posture checks are made by NAC.
  source: NIST SP 800-41 Rev. 1, section 3.2

- id: pfs-option-on-vpn
  objective: "3.2"
  kind: acronym
  prompt: An IPsec gateway offers an option called PFS. What is gained by turning it on?
  answer: One stolen key cannot unlock earlier sessions
  explanation: The peers run a fresh Diffie-Hellman exchange each time they change keys and then discard the old values. Recorded traffic stays secret even if a gateway is compromised later.
  wrong:
    - option: Internal addresses are hidden from observers
      note: ESP in tunnel mode hides them, with or without this option.
    - option: The peers can authenticate without certificates
      note: Doing without certificates takes a PSK.
    - option: A standby gateway takes over after a failure
      note: Failover is an HA feature.
  source: NIST SP 800-77 Rev. 1, section 2.2

- id: ppp-direct-link-framing
  objective: "3.2"
  kind: acronym
  prompt: Which Layer 2 protocol carries traffic over a direct link between two devices, such as a dial-up or serial line, and can authenticate the caller with PAP, CHAP or EAP?
  answer: PPP
  explanation: EAP was first written for these links and only later adopted by 802.1X. The protocol lives on inside L2TP tunnels and many broadband connections.
  wrong:
    - option: PPTP
      note: That tunnels these frames across an IP network.
    - option: P2P
      note: That is a design in which applications share data without a server.
    - option: RADIUS
      note: That runs between the access server and the authentication server.
  source: RFC 4949, "Point-to-Point Protocol"

- id: ras-admits-offsite-users
  objective: "3.2"
  kind: acronym
  prompt: What role does a RAS play in a company's network?
  answer: It accepts connections from offsite users
  explanation: Once a bank of modems, it is now usually a VPN gateway. It faces the outside world and leads inside, so it needs MFA and prompt patching.
  wrong:
    - option: It issues tickets to users of a Kerberos domain
      note: Tickets come from the KDC.
    - option: It filters the websites that staff visit
      note: Outbound browsing is filtered by an SWG.
    - option: It correlates logs from many systems
      note: Log correlation is done by a SIEM.
  source: NIST CSRC Glossary, "Remote Access Server" (SP 800-86)

- id: tcp-ip-internet-suite
  objective: "3.2"
  kind: acronym
  prompt: Which suite, usually drawn as link, internet, transport and application layers, do nearly all of today's networks run?
  answer: TCP/IP
  explanation: Its core protocols were designed for a network of trusted peers, with no encryption and no proof of a sender's address. TLS, IPsec and DNSSEC were added later to fill those gaps.
  wrong:
    - option: OSI
      note: That is a reference model with seven layers.
    - option: NetBIOS
      note: That is a legacy Windows naming and session service.
    - option: IPsec
      note: That suite adds protection at just one of those layers.
  source: RFC 4949, "Internet Protocol Suite"

- id: pots-modem-bypasses-firewall
  objective: "3.2"
  kind: acronym
  prompt: An audit finds a modem on a plant controller, connected to POTS. What kind of connection is that?
  answer: An analog phone line
  explanation: Anyone who dials the number reaches the device without passing through the firewall. Such lines linger on fax machines, alarms and elevators, and should be inventoried like any other way in.
  wrong:
    - option: A broadband data link
      note: Broadband over the same copper is DSL.
    - option: An internet voice trunk
      note: Calls carried as packets are VoIP.
    - option: A carrier's private network
      note: Private carrier networks typically use MPLS.

- id: rtbh-sacrifices-flooded-address
  objective: "3.2"
  kind: acronym
  prompt: During a flood, a company sends its ISP a specially tagged BGP announcement, and the ISP's routers discard everything bound for the one address under attack. Which technique is this?
  answer: RTBH
  explanation: The traffic is dropped before it can fill the company's link, which saves every other service. The targeted address goes offline for legitimate users too.
  wrong:
    - option: DNAT
      note: That would send the flood to another host after it had crossed the link.
    - option: NIPS
      note: That inspects packets and drops only those that match an attack.
    - option: SASE
      note: That delivers security services to users from the cloud.

- id: crc-catches-accidents-only
  objective: "3.3"
  kind: acronym
  prompt: Ethernet frames and ZIP files each carry a CRC. What is it there to do?
  answer: Detect accidental corruption
  explanation: The value is quick to compute and uses no key. An attacker can recalculate it or craft changes that leave it the same, so it is no defense against tampering.
  wrong:
    - option: Detect deliberate tampering
      note: Resisting an attacker takes a keyed value such as an HMAC.
    - option: List revoked certificates
      note: That list is a CRL.
    - option: Keep the contents confidential
      note: Only a cipher such as AES hides the contents.
  source: RFC 4949, "cyclic redundancy check"

- id: ha-pair-keeps-service-up
  objective: "3.4"
  kind: acronym
  prompt: A vendor quotes two firewalls as an "HA pair." What is the second unit for?
  answer: Taking over if the first one fails
  explanation: The units share their configuration and connection state, so traffic continues with little or no interruption. The pair also lets each be patched in turn without an outage.
  wrong:
    - option: Guarding the LAN behind a screened subnet
      note: Firewalls in series add a layer of defense, but either one failing cuts the path.
    - option: Ending the far side of a site-to-site VPN
      note: Those two gateways stand at different sites and cannot replace each other.
    - option: Trying out rules before they go live
      note: A lab unit carries no production traffic, even in an emergency.
  source: NIST CSRC Glossary, "High Availability" (SP 800-113)

- id: san-shared-block-storage
  objective: "3.4"
  kind: acronym
  prompt: Which abbreviation names a dedicated high-speed fabric, often Fibre Channel, that presents shared disk arrays to servers as if they were local drives?
  answer: SAN
  explanation: Cluster nodes use it to reach the same data, and arrays can replicate to another site. Zoning limits which server may see which volume.
  wrong:
    - option: RAID
      note: That combines the drives within one array or server.
    - option: SDN
      note: That moves control of switches into software.
    - option: SSD
      note: That is a single flash drive.
  senses: { SAN: Storage Area Network }

- id: coop-essential-functions-relocate
  objective: "3.4"
  kind: acronym
  prompt: A US federal agency must be able to move its mission-essential functions to another site within 12 hours and sustain them for up to 30 days. Which abbreviation does government use for this planning?
  answer: COOP
  explanation: It is about the work and the people who do it, including who takes over from absent leaders. Restoring the computers is left to other plans that support it.
  wrong:
    - option: DRP
      note: That rebuilds information systems, not the agency's functions.
    - option: CIRT
      note: That is the team that handles a cyberattack.
    - option: BIA
      note: That study ranks the functions and relocates nothing.
  source: NIST CSRC Glossary, "continuity of operations plan (COOP)" (CNSSI 4009-2015)

- id: cp-interim-system-recovery
  objective: "3.4"
  kind: acronym
  prompt: One family of controls in NIST SP 800-53 is labeled CP. What do those controls prepare an organization to do?
  answer: Recover its systems after a disruption
  explanation: Contingency planning covers backups, alternate sites, recovery procedures and the tests that prove them. Its priorities come from the BIA.
  wrong:
    - option: Investigate and contain an intrusion
      note: Those controls are in the IR family.
    - option: Verify the identity of users and their devices
      note: Proving identity is a matter for IAM.
    - option: Keep sensitive data from being sent out
      note: Stopping leaks is the aim of DLP.
  source: NIST SP 800-53 Rev. 5, CP-2

- id: ap-bridges-radio-to-wire
  objective: "4.1"
  kind: acronym
  prompt: A site survey recommends adding an AP to the east wing. What will that device do?
  answer: Link Wi-Fi clients to the wired network
  explanation: Each one covers a limited area, so placement and power decide both coverage and how far the signal leaks outside. In 802.1X it also acts as the authenticator.
  wrong:
    - option: Watch the airwaves for rogue devices and attacks
      note: Listening for attacks is the work of a WIDS.
    - option: Check users' credentials against the directory
      note: A RADIUS server makes that check.
    - option: Route calls among the desk phones
      note: Call routing belongs to the PBX.
  source: NIST CSRC Glossary, "Access Point (AP)" (SP 800-121 Rev. 2)

- id: wap-advertises-network-name
  objective: "4.1"
  kind: acronym
  prompt: Which identifier does a WAP advertise so that people nearby can pick its network from a list?
  answer: SSID
  explanation: A wireless access point sends the network's name in beacon frames about ten times a second. Hiding the name adds no real security, because clients reveal it whenever they connect.
  wrong:
    - option: PSK
      note: That is the secret for joining, which is never broadcast.
    - option: VLAN
      note: That segment is assigned on the wired side, out of users' sight.
    - option: CCMP
      note: That is the encryption protocol, and it is the same on countless networks.
  source: NIST CSRC Glossary, "SSID" (NISTIR 7621 Rev. 1)

- id: bpdu-reveals-rogue-switch
  objective: "4.1"
  kind: acronym
  prompt: A hardened desk port shuts down the moment it receives a Spanning Tree message, since only another switch would send one. What is that message called?
  answer: BPDU
  explanation: Switches exchange these to elect a root and block loops, and a forged one can pull traffic toward an attacker. The guard feature of the same name belongs on every user-facing port.
  wrong:
    - option: ARP
      note: Every ordinary PC sends those messages to find its neighbors.
    - option: SYN
      note: That opens a TCP connection between hosts.
    - option: OSPF
      note: Those messages pass between routers and play no part in Spanning Tree.

- id: cobo-no-personal-use
  objective: "4.1"
  kind: acronym
  prompt: A courier firm buys its drivers' phones, manages them fully and forbids any private apps or calls. Which mobile deployment model is this?
  answer: COBO
  explanation: It gives the organization the most control and raises the fewest privacy questions, since nothing personal is on the device. Staff usually end up carrying a second phone.
  wrong:
    - option: COPE
      note: That also uses company phones but permits private use.
    - option: BYOD
      note: There the drivers would supply the phones.
    - option: CYOD
      note: That is defined by letting staff pick from a list of models.
  version: 2

- id: leap-obsolete-cisco-method
  objective: "4.1"
  kind: acronym
  prompt: Which Cisco-designed 802.1X method should be retired because it sends its password challenge and response with no TLS tunnel, allowing offline dictionary attacks?
  answer: LEAP
  explanation: It dates from the days of WEP, and free tools crack captured exchanges quickly. Tunneled or certificate-based methods replace it.
  wrong:
    - option: PEAP
      note: That wraps the password exchange in TLS.
    - option: EAP-TLS
      note: That uses certificates and has no password to guess.
    - option: SAE
      note: That is the WPA3 handshake, built to resist offline guessing.

- id: mfp-stores-network-credentials
  objective: "4.1"
  kind: acronym
  prompt: Hardening guides single out the MFP because it often holds saved passwords for the mail server and file shares. What does it use them for?
  answer: Delivering scanned documents
  explanation: A multifunction printer is a networked computer with its own web console. Change its default password and give it an account that can do nothing but drop off scans.
  wrong:
    - option: Pushing settings to enrolled phones
      note: Phones are configured by MDM.
    - option: Sending one-time sign-in codes
      note: Such codes come from an MFA service.
    - option: Searching for sensitive files
      note: Content discovery is a DLP function.

- id: nfc-tap-range-radio
  objective: "4.1"
  kind: acronym
  prompt: Which radio technology lets a phone pay at a terminal or exchange data with another phone, but only across a few centimeters?
  answer: NFC
  explanation: The short range makes eavesdropping harder without ruling out relay attacks. Phone wallets therefore add a device unlock and send a token in place of the card number.
  wrong:
    - option: GPS
      note: A phone only receives those signals, from satellites.
    - option: WPS
      note: That enrolls devices on a Wi-Fi network.
    - option: MMS
      note: That sends media through the carrier over any distance.
  source: NIST CSRC Glossary, "Near Field Communication (NFC)" (SP 800-101 Rev. 1)

- id: ospf-interior-link-state-routing
  objective: "4.1"
  kind: acronym
  prompt: Which link-state protocol, organized into areas around a backbone area 0, do routers use to learn routes within one organization?
  answer: OSPF
  explanation: A router believes its neighbors' advertisements, so a rogue device could attract or discard traffic. Hardening means authenticating neighbors and not running the protocol toward user networks.
  wrong:
    - option: BGP
      note: That exchanges routes between organizations and has no areas.
    - option: OCSP
      note: That looks similar but checks whether a certificate is revoked.
    - option: MPLS
      note: That forwards by labels along routes that were learned some other way.

- id: ota-updates-without-cable
  objective: "4.1"
  kind: acronym
  prompt: A phone maker says that its security fixes are delivered OTA. How do they reach the device?
  answer: By wireless download
  explanation: Delivery through Wi-Fi or the cellular network lets a whole fleet be patched without being collected. The device must verify each update's signature, since the same channel would suit an attacker.
  wrong:
    - option: From an attached flash drive
      note: Attaching a drive to a phone uses USB OTG.
    - option: By a tap on a reader
      note: A tap is NFC, which is far too slow for firmware.
    - option: On a replacement SIM card
      note: A SIM holds subscriber details and not the phone's OS.

- id: psk-one-secret-for-everyone
  objective: "4.1"
  kind: acronym
  prompt: Which abbreviation names the WPA2 authentication method in which every device joins with the same passphrase?
  answer: PSK
  explanation: It needs no authentication server, which suits homes and small offices. Nobody can be identified or removed individually, and the secret must be changed everywhere when someone leaves.
  wrong:
    - option: EAP
      note: That gives each user or device its own credentials in Enterprise mode.
    - option: SAE
      note: That is the passphrase method of WPA3.
    - option: CCMP
      note: That encrypts the frames after a device has joined.
  source: NIST SP 800-77 Rev. 1, section 8.1.1

- id: scep-devices-request-certificates
  objective: "4.1"
  kind: acronym
  prompt: What does an MDM use SCEP for?
  answer: Getting certificates issued to devices
  explanation: Each device generates its own key pair and sends a request along with a challenge password. Thousands of phones can get Wi-Fi or VPN credentials with no manual steps.
  wrong:
    - option: Checking device settings against a benchmark
      note: Automated configuration checks use SCAP.
    - option: Asking whether certificates are revoked
      note: That question is put to an OCSP responder.
    - option: Copying files over an SSH session
      note: File copies over SSH use SCP.
  source: NIST CSRC Glossary, "Simple Certificate Enrollment Protocol (SCEP)" (SP 1800-16B)

- id: uem-one-console-all-devices
  objective: "4.1"
  kind: acronym
  prompt: A company wants to replace its separate tools for configuring phones, laptops and desktops with one console that enrolls and sets policy on all of them. Which class of product, the successor to MDM, is this?
  answer: UEM
  explanation: One inventory and one set of compliance rules leave fewer devices overlooked. The console can wipe or reconfigure the whole fleet, so its administrator accounts need strong protection.
  wrong:
    - option: UTM
      note: That combines network defenses in one gateway appliance.
    - option: XDR
      note: That correlates detections and does not provision devices.
    - option: SIEM
      note: That gathers logs and pushes no settings.
  source: NIST SP 800-215, section 4.2
  version: 2

- id: usb-otg-phone-as-host
  objective: "4.1"
  kind: acronym
  prompt: A mobile policy disables USB OTG. What can users no longer do with their phones?
  answer: Plug in flash drives and keyboards
  explanation: The feature lets a phone act as the host for other devices. That opens a path for copying data out, or bringing malware in, that no network control sees.
  wrong:
    - option: Receive firmware updates by radio
      note: Those updates are OTA and need no port.
    - option: Pay by tapping a terminal
      note: Contactless payment relies on NFC.
    - option: Send pictures in carrier text messages
      note: Picture texts travel by MMS.

- id: vtc-room-system-hardening
  objective: "4.1"
  kind: acronym
  prompt: A hardening checklist has a section for the company's VTC units. What are those units used for?
  answer: Holding meetings with remote participants
  explanation: A video teleconferencing system is a networked camera and microphone in a room where private matters are discussed. If it answers calls by itself, an outsider can listen in.
  wrong:
    - option: Recording who comes through the entrances
      note: Surveillance footage comes from CCTV.
    - option: Giving staff desktops that run on a server
      note: Server-hosted desktops are VDI.
    - option: Regulating the temperature of server rooms
      note: Cooling is handled by HVAC.
  version: 2

- id: wep-original-wifi-encryption
  objective: "4.1"
  kind: acronym
  prompt: Which encryption scheme from the original 802.11 standard can be cracked in minutes, however strong its key, because of the way it uses RC4 with 24-bit IVs?
  answer: WEP
  explanation: An attacker only has to collect enough frames to calculate the key. Equipment that supports nothing newer should be replaced, or treated as if it were on an open network.
  wrong:
    - option: TKIP
      note: That later stopgap kept RC4 but lengthened the IV to 48 bits.
    - option: WPS
      note: Its weakness is a guessable setup PIN.
    - option: CCMP
      note: That is built on AES.
  source: RFC 4949, "Wired Equivalent Privacy"

- id: wpa-stopgap-with-tkip
  objective: "4.1"
  kind: acronym
  prompt: Which wireless security certification was introduced in 2003 as a stopgap, adding TKIP so that hardware built for WEP could be made safer with a firmware update?
  answer: WPA
  explanation: It kept the RC4 cipher for compatibility and is now deprecated too. Networks should offer only its AES-based successors.
  wrong:
    - option: WPA2
      note: That followed in 2004 and required AES, which often meant new hardware.
    - option: WPA3
      note: That arrived in 2018 and forbids TKIP.
    - option: WTLS
      note: That protected early mobile web browsing, not Wi-Fi.
  source: NIST SP 800-77 Rev. 1, section 8.1.1

- id: wtls-early-mobile-browsing
  objective: "4.1"
  kind: acronym
  prompt: What was WTLS designed to protect?
  answer: Web sessions on early mobile phones
  explanation: It was a slimmed-down TLS for slow links and weak processors. Traffic was decrypted at the carrier's gateway, and phones now use ordinary TLS from end to end.
  wrong:
    - option: Frames on the first Wi-Fi networks
      note: The first Wi-Fi networks used WEP.
    - option: Passwords in an 802.1X exchange
      note: The tunnel for those is the similarly named TTLS.
    - option: The audio of calls made over the internet
      note: Call audio is protected by SRTP.

- id: esn-identifies-old-handset
  objective: "4.2"
  kind: acronym
  prompt: An old asset register has a column headed ESN. What did each value identify?
  answer: A mobile phone handset
  explanation: The maker programmed this 32-bit number into the phone, and networks used it to recognize the device. Criminals who copied it could clone a phone and bill calls to the victim.
  wrong:
    - option: A subscriber's removable card
      note: That card is a SIM, which can move between devices.
    - option: A wireless network
      note: Wi-Fi networks are named by an SSID.
    - option: A known software flaw
      note: Flaws are numbered in the CVE list.
  source: NIST CSRC Glossary, "Electronic Serial Number (ESN)" (SP 800-101 Rev. 1)

- id: hdd-magnetic-platters
  objective: "4.2"
  kind: acronym
  prompt: Which kind of storage device keeps data on spinning magnetic platters?
  answer: HDD
  explanation: Its sectors can be overwritten in place, and a strong enough degausser erases it, though that also ruins it. Neither method can be relied on for flash storage.
  wrong:
    - option: SSD
      note: That stores data in flash cells and has no moving parts.
    - option: RAM
      note: That is working memory, which empties when the power goes.
    - option: HSM
      note: That guards keys inside tamper-resistant electronics.
  source: NIST CSRC Glossary, "Hard Disk" (SP 800-88 Rev. 1)

- id: mfd-office-machine-with-drive
  objective: "4.2"
  kind: acronym
  prompt: A disposal checklist says to sanitize the drive in every MFD. What does that equipment do in an office?
  answer: Prints, scans, copies and faxes
  explanation: A multifunction device spools the pages that it handles to internal storage. These machines are often leased, so they leave the building without passing through IT unless they are in the inventory.
  wrong:
    - option: Joins outside lines to inside cabling
      note: That wiring point is the MDF.
    - option: Routes calls and stores voicemail
      note: Telephony is handled by a PBX.
    - option: Enrolls, configures and wipes phones
      note: Managing phones is MDM.

- id: ais-government-indicator-exchange
  objective: "4.3"
  kind: acronym
  prompt: Which program did the US government set up so that companies and agencies could exchange malicious addresses and file hashes machine to machine, free of charge?
  answer: AIS
  explanation: Participants send and receive STIX records over TAXII through CISA. An attack seen by one member can then be blocked by the others before it reaches them.
  wrong:
    - option: CIS
      note: That nonprofit is known for its hardening benchmarks.
    - option: CVE
      note: That catalogs flaws in products, not signs of attack.
    - option: SCAP
      note: That standardizes how tools check a system's settings.
  source: NIST SP 800-150, section 3.5

- id: owasp-web-top-ten
  objective: "4.3"
  kind: acronym
  prompt: Which nonprofit community publishes the Top 10 list of web risks, such as broken access control and injection, that scanners use to classify findings?
  answer: OWASP
  explanation: The list is an awareness document that is revised every few years. The same community offers free testing guides and cheat sheets for developers.
  wrong:
    - option: MITRE
      note: That organization maintains CVE and ATT&CK.
    - option: CISA
      note: That is a government agency, which lists flaws known to be exploited.
    - option: IEEE
      note: That body writes engineering and network standards.
  source: OWASP Top 10:2025, Introduction

- id: av-scans-for-known-malware
  objective: "4.4"
  kind: acronym
  prompt: Which abbreviation names the traditional endpoint software that compares files with signatures of known malware and quarantines the matches?
  answer: AV
  explanation: It is cheap and effective against common threats as long as its signatures are current. In risk calculations, the same two letters stand for asset value.
  wrong:
    - option: DLP
      note: That matches files against patterns of sensitive data.
    - option: FIM
      note: That compares files with their own earlier hashes.
    - option: NIDS
      note: That applies signatures to network traffic and only alerts.
  source: NIST SP 800-83 Rev. 1, section 3.4.1

- id: maas-cloud-hosted-monitoring
  objective: "4.4"
  kind: acronym
  prompt: An operations team subscribes to MaaS. What is it paying the provider for?
  answer: Watching its systems' health and raising alerts
  explanation: The dashboards and alerting run in the provider's cloud, so they keep working when the customer's own site is down. The provider receives logs and metrics, which may be sensitive.
  wrong:
    - option: Virtual machines that the team will patch
      note: Renting bare virtual machines is IaaS.
    - option: A managed runtime for the team's own code
      note: A place to deploy code is PaaS.
    - option: Branch networking combined with cloud security
      note: That bundle is sold as SASE.

- id: soc-team-watches-alerts
  objective: "4.4"
  kind: acronym
  prompt: Which abbreviation names the in-house team, often staffed around the clock, that watches the alert queue and triages whatever comes in?
  answer: SOC
  explanation: Its analysts are usually arranged in tiers, with the first sorting real alerts from noise. Confirmed incidents are escalated to responders.
  wrong:
    - option: CIRT
      note: That group is called together once an incident has been declared.
    - option: SIEM
      note: That is the tool that produces the queue.
    - option: MSSP
      note: That is an outside firm hired for such work.
  senses: { SOC: Security Operations Center }
  source: NIST SP 800-53 Rev. 5, IR-4(14)

- id: wids-alerts-on-radio-attacks
  objective: "4.4"
  kind: acronym
  prompt: Which kind of system listens to Wi-Fi channels for evil twins and deauthentication floods and reports them, but takes no action against them?
  answer: WIDS
  explanation: These attacks happen in the air and never touch the wired network, so only radio sensors can see them. Several sensors together can estimate where the transmitter is.
  wrong:
    - option: WIPS
      note: That goes further and disrupts the offending connections.
    - option: NIDS
      note: That inspects packets on the wire and hears no radio frames.
    - option: HIDS
      note: That watches the logs and files of one computer.
  source: NIST SP 800-53 Rev. 5, SI-4(14)

- id: imap-mail-stays-on-server
  objective: "4.5"
  kind: acronym
  tags: [ports]
  prompt: Which standard protocol lets a mail client work with folders that stay on the server, so that a phone and a laptop show the same mailbox?
  answer: IMAP
  explanation: It uses TCP 143 in cleartext and TCP 993 inside TLS. Older clients sign in with only a password, so attackers try it as a way around MFA.
  wrong:
    - option: POP
      note: That downloads from one inbox and keeps no folders in step.
    - option: SMTP
      note: That sends and relays mail and cannot read a mailbox.
    - option: S/MIME
      note: That signs and encrypts individual messages.
  source: NIST SP 800-177 Rev. 1, section 2.3.2

- id: pop-downloads-mail
  objective: "4.5"
  kind: acronym
  tags: [ports]
  prompt: What does an email client use POP for?
  answer: Downloading messages from a mailbox
  explanation: The client typically removes the server's copy afterward, which leaves the only copy on one device. Version 3 uses TCP 110, or TCP 995 with TLS.
  wrong:
    - option: Submitting outgoing messages
      note: Outgoing mail is sent with SMTP.
    - option: Keeping folders in sync across devices
      note: Synchronized folders need IMAP.
    - option: Looking up recipients in a directory
      note: Address books are searched with LDAP.
  source: NIST SP 800-177 Rev. 1, section 2.3.2

- id: ml-detection-trained-on-examples
  objective: "4.5"
  kind: acronym
  prompt: A vendor says that its mail filter is based on ML. What does such a filter rely on to judge a new message?
  answer: Patterns learned from past examples
  explanation: A machine learning model is trained on labeled data, so it can flag threats for which no signature exists. It also makes mistakes that are hard to explain, and an attacker who taints the training data can skew it.
  wrong:
    - option: Signatures written by malware analysts
      note: Matching known signatures is how traditional AV works.
    - option: A domain's published list of senders
      note: That list is an SPF record, and checking it takes no training.
    - option: Trial runs of attachments in a VM
      note: Opening a file in isolation to watch it is sandboxing.
  source: NIST CSRC Glossary, "Machine Learning" (SP 800-55 Vol. 1)

- id: pac-script-chooses-proxy
  objective: "4.5"
  kind: acronym
  prompt: What does a PAC file tell a browser?
  answer: Which proxy to use for each URL
  explanation: It is a small JavaScript function that the browser consults before making requests. An attacker who can supply or alter it can route the user's browsing through a server of their own.
  wrong:
    - option: Which certificates have been revoked
      note: Revocations are published in a CRL.
    - option: Which root authority to trust
      note: A root certificate usually comes as a PEM file.
    - option: Which sites must be loaded over HTTPS
      note: Sites demand that through HSTS.

- id: rtp-carries-live-media
  objective: "4.5"
  kind: acronym
  prompt: A capture shows a steady stream of RTP packets between two offices. What are they carrying?
  answer: Live audio or video
  explanation: The protocol runs over UDP and numbers its packets so that they can be played in order. It has no encryption, so anyone who captures the stream can play it back.
  wrong:
    - option: Call setup messages
      note: Ringing and hanging up are signaled with SIP.
    - option: A remote desktop session
      note: Remote desktops use RDP.
    - option: Clock updates
      note: Clocks are kept in step by NTP.

- id: shttp-lost-to-https
  objective: "4.5"
  kind: acronym
  prompt: Which obsolete 1990s protocol encrypted and signed individual web messages instead of the whole connection?
  answer: SHTTP
  explanation: It competed with the approach of running the web over SSL, and the major browsers never adopted it. Despite the similar name, it is unrelated to what a padlock icon means today.
  wrong:
    - option: HTTPS
      note: That protects the whole connection and is in use everywhere.
    - option: S/MIME
      note: That protects individual email messages and is still current.
    - option: SFTP
      note: That transfers files through SSH.
  source: RFC 4949, "Secure Hypertext Transfer Protocol"

- id: swg-filters-outbound-browsing
  objective: "4.5"
  kind: acronym
  prompt: Which SASE component inspects users' general browsing wherever they are, blocking sites by category and scanning downloads for malware?
  answer: SWG
  explanation: It is a forward proxy with security features, usually run in the cloud. To see inside HTTPS it decrypts the traffic, so clients must trust its certificate.
  wrong:
    - option: WAF
      note: That protects a website from inbound requests.
    - option: CASB
      note: That governs data and activity in particular cloud applications.
    - option: SD-WAN
      note: That is the networking half, which chooses a path for the traffic.
  source: NIST SP 800-215, section 3.3

- id: tsig-authenticates-zone-transfers
  objective: "4.5"
  kind: acronym
  prompt: Which mechanism lets two DNS servers authenticate zone transfers and dynamic updates with a secret key that they share?
  answer: TSIG
  explanation: Each message carries an HMAC and a timestamp, so the servers' clocks must agree. It is stronger than trusting a source address, but it does not encrypt the zone.
  wrong:
    - option: DNSSEC
      note: That signs records with public key cryptography for any resolver to check.
    - option: DKIM
      note: That only publishes its keys in DNS, and it signs email.
    - option: TKIP
      note: That is an obsolete Wi-Fi encryption protocol.
  source: NIST CSRC Glossary, "TSIG Key" (SP 800-81-2)

- id: pgp-web-of-trust
  objective: "4.5"
  kind: acronym
  prompt: Which email and file encryption program, first released in 1991, has users vouch for one another's keys in a web of trust instead of relying on a CA?
  answer: PGP
  explanation: With no central issuer, each user decides whose signatures on a key to believe. That is hard to manage at scale, so enterprises tend to choose certificates.
  wrong:
    - option: S/MIME
      note: That depends on certificates from a CA.
    - option: PEM
      note: That early mail standard used a strict hierarchy of authorities.
    - option: DKIM
      note: That signs for a domain, with a key published in DNS.
  source: NIST SP 800-177 Rev. 1, section 2.4.3

- id: gpg-free-openpgp-tool
  objective: "4.5"
  kind: acronym
  prompt: Which free, open-source implementation of OpenPGP is the usual command-line tool on Linux for encrypting files and verifying package signatures?
  answer: GPG
  explanation: It interoperates with other software that follows the same standard. A good signature means something only if the signer's public key came from a source that you trust.
  wrong:
    - option: GPO
      note: That is a set of Windows domain settings.
    - option: EFS
      note: That encrypts files on Windows and verifies no signatures.
    - option: SCP
      note: That copies files and protects them only on the way.
  source: NIST SP 800-177 Rev. 1, section 2.4.3

- id: uri-general-resource-name
  objective: "4.5"
  kind: acronym
  prompt: Which general term covers both a web address and a string such as urn:isbn:0451450523, which names something without saying where to find it?
  answer: URI
  explanation: Each begins with a scheme, such as https, mailto or file. WAF rules and web logs often use the term loosely for the path and query of a request.
  wrong:
    - option: URL
      note: That is the subset that also gives a location.
    - option: OID
      note: That is a name made only of numbers and dots.
    - option: DOM
      note: That is the browser's in-memory form of a page.
  source: RFC 4949, "uniform resource identifier"

- id: two-factor-exactly-a-pair
  objective: "4.6"
  kind: acronym
  prompt: A site that asks for a password adds a second step to its sign-in. What must be true of the new proof for the site to call this 2FA?
  answer: It is a different kind of evidence
  explanation: Two-factor authentication pairs the password with something that the user has or is. A thief must then carry out two different kinds of theft, which is why adding a security question does not qualify.
  wrong:
    - option: It is checked by a different server
      note: Handing the check to an IdP changes who verifies the proof, not what it proves.
    - option: It is valid for only a short time
      note: That is true of a TOTP code, but a fingerprint qualifies and never expires.
    - option: It is sent over a separate channel
      note: An SMS code travels that way, but a hardware key qualifies without doing so.
  source: OWASP Multifactor Authentication Cheat Sheet, "Introduction"

- id: dac-owner-decides
  objective: "4.6"
  kind: acronym
  prompt: Under DAC, who or what decides which users may open a file?
  answer: The file's owner
  explanation: This is the default model in Windows and Linux file systems. It is flexible, but any program that a user runs can give away whatever that user owns.
  wrong:
    - option: The user's job role
      note: Permissions follow the job under RBAC.
    - option: A comparison of labels
      note: Labels and clearances decide under MAC.
    - option: The device's health
      note: Device posture is weighed by NAC, for joining a network.
  source: RFC 4949, "discretionary access control"
  senses: { RBAC: Role-based Access Control, MAC: Mandatory Access Control }

- id: frr-turns-away-right-person
  objective: "4.6"
  kind: acronym
  prompt: Properly enrolled employees are turned away by a fingerprint reader on 6 of every 100 tries. Which biometric measure is 6%?
  answer: FRR
  explanation: These errors cost convenience and not secrecy, but frustrated users start propping doors open. Loosening the match lowers this figure and lets more impostors in.
  wrong:
    - option: FAR
      note: That counts impostors who are let in.
    - option: CER
      note: That is the point at which both kinds of error are equally common.
    - option: ARO
      note: That counts expected incidents per year in risk analysis.
  source: NIST CSRC Glossary, "false reject rate (FRR)" (CNSSI 4009-2015)

- id: pam-linux-sign-in-stack
  objective: "4.6"
  kind: acronym
  prompt: Which Linux framework lets an administrator add lockout or a one-time code to login, sudo and SSH by editing configuration files, without changing those programs?
  answer: PAM
  explanation: Programs hand the sign-in to a stack of pluggable modules. Those modules see every password, so intruders sometimes replace one to create a backdoor.
  wrong:
    - option: SELinux
      note: That confines processes after the user has signed in.
    - option: LDAP
      note: That is one source of accounts that the framework can consult.
    - option: FACL
      note: That grants named users rights to a file.
  source: MITRE ATT&CK T1556.003
  senses: { PAM: Pluggable Authentication Modules }

- id: piv-federal-smart-card
  objective: "4.6"
  kind: acronym
  prompt: Which smart card do civilian US federal employees use both to enter buildings and to sign in to computers?
  answer: PIV
  explanation: Its chip holds certificates and private keys, along with a photograph and fingerprint data. Using it with its PIN gives phishing-resistant MFA.
  wrong:
    - option: SIM
      note: That card identifies a subscriber to a mobile network.
    - option: TPM
      note: That chip is fixed inside one computer.
    - option: PII
      note: That is a category of data about people.
  source: NIST CSRC Glossary, "personal identity verification (PIV)" (CNSSI 4009-2015)

- id: rbac-permissions-follow-job
  objective: "4.6"
  kind: acronym
  prompt: A cloud console offers ready-made permission sets named Billing Reader, Auditor and Network Operator, and each person is assigned the one that matches their job. Which access control model is this?
  answer: RBAC
  explanation: Reviewing a few roles is easier than reviewing every person's rights. The model strains when special cases multiply until there are nearly as many roles as users.
  wrong:
    - option: DAC
      note: There each resource's owner would hand out rights individually.
    - option: MAC
      note: That compares clearances with classification labels.
    - option: ABAC
      note: That evaluates attributes of the user, resource and context on each request.
  source: RFC 4949, "role-based access control"
  senses: { RBAC: Role-based Access Control, MAC: Mandatory Access Control }

- id: rbac-rule-sense
  objective: "4.6"
  kind: acronym
  prompt: RBAC has two meanings. In the one that has nothing to do with a person's job, what decides whether a request is allowed?
  answer: Preset conditions that apply to everyone
  explanation: Rule-based access control tests things such as the time or the source address, as a firewall does. When the abbreviation appears alone, look for job titles or conditions to tell which is meant.
  wrong:
    - option: The wishes of the resource's owner
      note: An owner's choice governs in DAC.
    - option: The user's clearance and the data's label
      note: Clearances and labels govern in MAC.
    - option: The scopes that a user granted to an app
      note: Delegated scopes belong to OAuth.
  senses: { RBAC: Rule-based Access Control, MAC: Mandatory Access Control }
  version: 2

- id: tgt-forged-golden-ticket
  objective: "4.6"
  kind: acronym
  prompt: With a key stolen from a domain controller, an attacker forges a TGT that names him as a domain administrator. What is this attack called?
  answer: Golden ticket
  explanation: Kerberos accepts a TGT as proof of sign-in and exchanges it for access to individual services, so a forged one opens the whole domain. Resetting users' passwords does not help; the key that protects TGTs must be replaced.
  wrong:
    - option: Silver ticket
      note: That forges access to a single service with that service's key and needs no TGT.
    - option: Kerberoasting
      note: That requests genuine service tickets in order to crack service account passwords offline.
    - option: Pass the hash
      note: That signs in over NTLM with an account's stolen password hash and forges nothing.
  source: MITRE ATT&CK T1558.001

- id: soap-xml-web-service-calls
  objective: "4.7"
  kind: acronym
  prompt: An older product's API expects every call to be an XML envelope with a header and a body. Which messaging protocol does it use?
  answer: SOAP
  explanation: Newer APIs mostly use lighter formats, but many enterprise integrations still depend on this one. Its XML parser must be hardened against external entity attacks.
  wrong:
    - option: SOAR
      note: That is a response platform, which might call such an API.
    - option: SAML
      note: That uses XML to assert who has signed in, not to make general calls.
    - option: SNMP
      note: That polls devices with compact binary messages.
  source: NIST CSRC Glossary, "Simple Object Access Protocol" (SP 800-95)

- id: soar-runs-playbooks
  objective: "4.7"
  kind: acronym
  prompt: When a phishing alert fires, one platform runs a playbook that checks the link, purges the message, blocks the sender and opens a ticket, all in different products. Which class of platform is it?
  answer: SOAR
  explanation: It connects to other tools through their APIs and carries out routine steps in seconds. Risky actions can be made to wait for an analyst's approval.
  wrong:
    - option: SIEM
      note: Its core job is to correlate logs and raise the alert.
    - option: EDR
      note: That acts on endpoints and not on mail or ticket systems.
    - option: SCAP
      note: That is a set of formats for compliance checks.
  source: NIST SP 800-215, section 3.4.1

- id: cert-national-coordination
  objective: "4.8"
  kind: acronym
  prompt: Many countries have a national CERT. What does it do?
  answer: Coordinates incident handling and issues advisories
  explanation: The first was formed at Carnegie Mellon University after the Morris worm of 1988. Such a team can warn other victims and share what it has seen elsewhere, so its contact details belong in the response plan.
  wrong:
    - option: Issues and revokes certificates for websites
      note: Despite the name, certificates come from a CA.
    - option: Writes the standards for cryptographic algorithms
      note: Standards come from bodies such as NIST.
    - option: Runs customers' firewalls for a fee
      note: That is the business of an MSSP.
  source: RFC 4949, "computer emergency response team"

- id: cirt-handles-declared-incidents
  objective: "4.8"
  kind: acronym
  prompt: What is a company's CIRT called together to do?
  answer: Contain an attack and recover from it
  explanation: Its members are named in advance and usually include legal, communications and management as well as technical staff. Many have other jobs until an incident is declared.
  wrong:
    - option: Watch the routine alert queue in shifts
      note: Day-to-day watching is done by the SOC.
    - option: Rank business processes by cost of downtime
      note: That ranking is made in a BIA.
    - option: Confirm that new software meets users' needs
      note: Users confirm that during UAT.
  source: NIST CSRC Glossary, "computer incident response team (CIRT)" (SP 800-137)
  senses: { SOC: Security Operations Center }

- id: irp-roles-and-steps-for-attack
  objective: "4.8"
  kind: acronym
  prompt: An analyst confirms that an intruder is in the network, though every system is still running. Which document tells her whom to call, how to rate the severity and which phases follow?
  answer: IRP
  explanation: It is written and rehearsed beforehand so that nobody improvises under pressure. Keep a copy offline, because an attack may take the file server with it.
  wrong:
    - option: DRP
      note: That rebuilds systems after a major outage, and nothing is down.
    - option: BCP
      note: That keeps business processes going when they are disrupted.
    - option: AUP
      note: That tells users what they may do with company systems.
  source: NIST CSRC Glossary, "incident response plan" (CNSSI 4009-2015)

- id: pcap-file-of-raw-traffic
  objective: "4.9"
  kind: acronym
  prompt: Which file format does tcpdump write, and Wireshark open, to preserve network traffic byte for byte?
  answer: PCAP
  explanation: Such files hold payloads as well as headers, so they grow quickly and may contain passwords or personal data. Protect them like any other evidence.
  wrong:
    - option: STIX
      note: That describes threat intelligence.
    - option: OVAL
      note: That expresses tests of a system's configuration.
    - option: PEM
      note: That wraps certificates and keys as text.
  source: NIST SP 800-150, section 3.4.1

- id: cso-physical-and-cyber
  objective: "5.1"
  kind: acronym
  prompt: Which executive title usually covers the protection of people and premises as well as information, so that guards and cyber defense report to one leader?
  answer: CSO
  explanation: Joining the two helps with threats that cross the line between them, such as a stolen badge or an insider. Some companies use the title for a purely physical or purely digital role.
  wrong:
    - option: CISO
      note: That role is limited to information and the systems that hold it.
    - option: CIO
      note: That executive runs IT services and has no guards.
    - option: DPO
      note: That is an independent adviser on privacy law.

- id: cto-technology-strategy
  objective: "5.1"
  kind: acronym
  prompt: In a company that has all the usual executive roles, what is the CTO responsible for?
  answer: The engineering behind its products
  explanation: This role looks outward, at what the company builds and which new technologies to adopt. Secure development practices usually need its backing to take hold.
  wrong:
    - option: The internal systems that staff use
      note: Internal IT is run by the CIO.
    - option: The information security program
      note: That program is led by the CISO.
    - option: The accuracy of its financial reports
      note: The accounts are the CFO's responsibility.

- id: isso-one-system-day-to-day
  objective: "5.1"
  kind: acronym
  prompt: In US government practice, which role looks after the day-to-day protection of one particular system on its owner's behalf, keeping its controls and paperwork current?
  answer: ISSO
  explanation: This person monitors the system, reviews changes to it and advises its owner. Accepting the system's risk remains the decision of a senior official.
  wrong:
    - option: CISO
      note: That executive leads the program for the whole organization.
    - option: DBA
      note: That role runs databases and does not answer for a system's controls.
    - option: DPO
      note: That role monitors the handling of personal data.
  source: NIST CSRC Glossary, "information system security officer" (SP 800-37 Rev. 2)

- id: ped-banned-from-secure-room
  objective: "5.1"
  kind: acronym
  prompt: A secure facility makes everyone leave phones, tablets and smartwatches in lockers at the door, whoever owns them. Which abbreviation does its policy use for such an item?
  answer: PED
  explanation: A personal, or portable, electronic device can record, store or transmit, so it could carry information out. Even an honest owner may be carrying one that has been infected with spyware.
  wrong:
    - option: MFD
      note: That is an office machine that prints, scans and copies.
    - option: PIV
      note: That is a smart card, which people need in order to get in.
    - option: SED
      note: That is a drive that encrypts its own contents.
  source: NIST CSRC Glossary, "portable electronic device (PED)" (CNSSI 4009-2015)

- id: rad-prototypes-over-planning
  objective: "5.1"
  kind: acronym
  prompt: A team says that it follows RAD. How does it build software?
  answer: Through quick prototypes refined by user feedback
  explanation: Working versions appear early, with little planning up front. Security requirements are easily skipped, and a prototype's shortcuts can end up in production.
  wrong:
    - option: By generating its servers from template files
      note: Building infrastructure from files is IaC.
    - option: By training a model on large sets of examples
      note: Learning from examples is ML.
    - option: By adding plug-ins to a web publishing platform
      note: That is how a CMS is extended.

- id: sdlm-agile-or-waterfall
  objective: "5.1"
  kind: acronym
  prompt: An auditor asks which SDLM a team uses. What does she want to know?
  answer: How it organizes its work, such as agile or waterfall
  explanation: "The life cycle names the stages, and the methodology says how a team moves through them. The choice decides where security checks fit: at formal gates or within every sprint."
  wrong:
    - option: Which vendor's libraries and tools it builds with
      note: A vendor's toolkit is an SDK.
    - option: What uptime it has promised to customers
      note: Uptime promises are in an SLA.
    - option: Which controller programs its network switches
      note: Central control of switches is SDN.

- id: mttf-life-of-replaceable-part
  objective: "5.2"
  kind: acronym
  prompt: Which reliability figure gives the average working life of a part that is thrown away when it breaks, such as a fan or a drive?
  answer: MTTF
  explanation: It helps in planning spares and replacement budgets. It is an average over many units, so any single one may die much sooner.
  wrong:
    - option: MTBF
      note: That applies to equipment that is repaired and returned to service.
    - option: MTTR
      note: That measures how long a fix takes.
    - option: RTO
      note: That is a target for restoring service, set by the business.
  source: NIST SP 800-53 Rev. 5, SI-13

- id: roi-gain-relative-to-cost
  objective: "5.2"
  kind: acronym
  prompt: A $20,000 control is expected to prevent $30,000 in losses, so the proposal reports a figure of 50%. Which financial measure is that?
  answer: ROI
  explanation: It is the net benefit divided by the cost. For a security control, the benefit is the loss avoided, usually estimated as the fall in ALE.
  wrong:
    - option: ALE
      note: That is a yearly loss in dollars and not a percentage.
    - option: EF
      note: That percentage is the share of an asset lost in one incident.
    - option: ARO
      note: That is a frequency and takes no account of cost.

- id: eula-terms-for-using-software
  objective: "5.3"
  kind: acronym
  prompt: What does a EULA set out?
  answer: The terms for using a vendor's software
  explanation: Usually accepted with a click, it limits copying, reverse engineering and the vendor's liability. It may also permit data collection, so review it before approving the software.
  wrong:
    - option: An employer's rules for using its systems
      note: An employer's own rules are its AUP.
    - option: The uptime that a provider guarantees
      note: Guaranteed service levels are written into an SLA.
    - option: How partners will divide their profits
      note: Profit sharing is settled in a BPA.

- id: wo-authorizes-one-job
  objective: "5.3"
  kind: acronym
  prompt: A cabling contractor has a long-term contract with a company. One of its technicians asks to be let into a wiring closet for a small repair. Which document should show that this particular visit was requested?
  answer: WO
  explanation: A work order covers one job, saying what is to be done, where and when. Checking it against the company's own records also exposes an intruder who is posing as a known vendor.
  wrong:
    - option: MSA
      note: That sets terms for the whole relationship and orders no particular job.
    - option: SLA
      note: That says how quickly repairs must be made, not which ones were requested.
    - option: NDA
      note: That binds the technician to secrecy on any visit, expected or not.

- id: mssp-outsourced-defense
  objective: "5.3"
  kind: acronym
  prompt: A firm already outsources its help desk and servers. It now wants a specialist company to watch its alerts and run its firewalls around the clock. Which abbreviation names that kind of company?
  answer: MSSP
  explanation: It supplies analysts and tools that a small organization could not afford alone. The contract should say who may take containment actions, and accountability stays with the customer.
  wrong:
    - option: MSP
      note: That runs general IT, like the provider that the firm already has.
    - option: CSP
      note: That rents out computing and leaves the customer's alerts to the customer.
    - option: CASB
      note: That is a product for governing the use of cloud applications.
  source: NIST SP 800-61 Rev. 2, section 2.4.1

- id: car-documents-the-fix
  objective: "5.5"
  kind: acronym
  prompt: After finding a failed control, an auditor asks for a CAR. What will that document contain?
  answer: The root cause and the steps taken to fix it
  explanation: A corrective action report shows that the underlying problem was dealt with and not just the one instance. The auditor uses it to verify the fix and close the finding.
  wrong:
    - option: The critical processes and their recovery targets
      note: Those are the results of a BIA.
    - option: The tasks and deliverables of a vendor's project
      note: Deliverables are listed in an SOW.
    - option: The contacts and steps for handling an attack
      note: Those are set out in the IRP.

- id: uav-carries-gear-over-fence
  objective: "5.5"
  kind: acronym
  prompt: Penetration testers fly a remotely piloted craft over a fenced campus to photograph its entrances and map its Wi-Fi. Which abbreviation names the craft?
  answer: UAV
  explanation: Surveying wireless networks by drone is called war flying. Fences and distance from the road do not keep a signal private, and such flights must be covered by the rules of engagement.
  wrong:
    - option: PTZ
      note: That is a steerable camera on a fixed mount.
    - option: GPS
      note: That only tells the craft where it is.
    - option: WAP
      note: That is what the testers are trying to locate.
