# Alphabetical, with one entry per sense. Where the exam objectives misstate an expansion, this is the standard one.
- acronym: 2FA
  expansion: Two-factor Authentication
  meaning: Signing in with proofs of two different kinds, such as a password and a hardware key.
- acronym: 3DES
  expansion: Triple Data Encryption Standard
  meaning: A retired block cipher that runs DES three times; AES replaces it.
- acronym: AAA
  expansion: Authentication, Authorization, and Accounting
  meaning: Proving who you are, deciding what you may do and recording what you did.
- acronym: ABAC
  expansion: Attribute-based Access Control
  meaning: Decides each request from attributes of the user, the resource, the action and the environment.
- acronym: ACK
  expansion: Acknowledgment
  meaning: The TCP flag that confirms receipt and completes the three-way handshake.
- acronym: ACL
  expansion: Access Control List
  meaning: A list of rules that allow or deny access to a file, a resource or a network.
- acronym: AES
  expansion: Advanced Encryption Standard
  meaning: The standard symmetric block cipher, with keys of 128, 192 or 256 bits.
- acronym: AES-256
  expansion: Advanced Encryption Standard 256-bit
  meaning: The standard symmetric cipher used with its longest key.
- acronym: AH
  expansion: Authentication Header
  meaning: The IPsec protocol that proves a packet's origin and integrity but does not encrypt it.
- acronym: AI
  expansion: Artificial Intelligence
  meaning: Software that does tasks associated with human judgment, such as classifying or writing.
- acronym: AIS
  expansion: Automated Indicator Sharing
  meaning: A US government program for exchanging threat indicators machine to machine with STIX and TAXII.
- acronym: ALE
  expansion: Annualized Loss Expectancy
  meaning: "What a risk is expected to cost per year: the loss per event times the events per year."
- acronym: AP
  expansion: Access Point
  meaning: The device that connects wireless clients to a wired network.
- acronym: API
  expansion: Application Programming Interface
  meaning: The defined set of calls through which one program uses another.
- acronym: APT
  expansion: Advanced Persistent Threat
  meaning: A skilled, well-funded attacker, often state-backed, that stays hidden in a target for a long time.
- acronym: ARO
  expansion: Annualized Rate of Occurrence
  meaning: How many times a year an event is expected; once in four years is 0.25.
- acronym: ARP
  expansion: Address Resolution Protocol
  meaning: Finds the hardware address behind an IPv4 address on a local network, with no authentication.
- acronym: ASLR
  expansion: Address Space Layout Randomization
  meaning: Loads code and data at unpredictable memory addresses, so exploits cannot count on them.
- acronym: ATT&CK
  expansion: Adversarial Tactics, Techniques, and Common Knowledge
  meaning: MITRE's catalog of the goals and methods seen in real attacks.
- acronym: AUP
  expansion: Acceptable Use Policy
  meaning: The rules on what people may and may not do with the organization's systems.
- acronym: AV
  expansion: Antivirus
  meaning: Software that finds and removes malware. In risk formulas the same letters stand for asset value.
- acronym: Bash
  expansion: Bourne Again Shell
  meaning: The usual command shell and scripting language on Linux.
  aliases: [BASH]
- acronym: BCP
  expansion: Business Continuity Planning
  meaning: Working out how essential business functions keep going through a disruption; also the plan itself.
- acronym: BGP
  expansion: Border Gateway Protocol
  meaning: The protocol with which the networks of the internet announce routes to one another.
- acronym: BIA
  expansion: Business Impact Analysis
  meaning: Finds the critical processes, what their outage costs and how soon each must be back.
- acronym: BIOS
  expansion: Basic Input/Output System
  meaning: The older firmware that starts a computer; UEFI succeeds it.
- acronym: BPA
  expansion: Business Partners Agreement
  meaning: A contract that sets each partner's duties, decision rights and share of profit and loss.
- acronym: BPDU
  expansion: Bridge Protocol Data Unit
  meaning: A Spanning Tree message that switches exchange to prevent loops.
- acronym: BYOD
  expansion: Bring Your Own Device
  meaning: A model in which staff do their work on devices that they own.
- acronym: C2
  expansion: Command and Control
  meaning: The channel through which an attacker directs compromised systems.
- acronym: CA
  expansion: Certificate Authority
  meaning: The trusted issuer that signs certificates, binding a name to a public key.
- acronym: CAPTCHA
  expansion: Completely Automated Public Turing Test to Tell Computers and Humans Apart
  meaning: A challenge meant to be easy for a person and hard for a bot.
- acronym: CAR
  expansion: Corrective Action Report
  meaning: Records a failure, its root cause and what was done to keep it from recurring.
- acronym: CASB
  expansion: Cloud Access Security Broker
  meaning: Shows how staff use cloud services and enforces access and data policy on that use.
- acronym: CBC
  expansion: Cipher Block Chaining
  meaning: A cipher mode that mixes each plaintext block with the previous ciphertext block.
- acronym: CCMP
  expansion: Counter Mode with CBC-MAC Protocol
  meaning: The AES-based protocol that encrypts and authenticates Wi-Fi frames in WPA2 and WPA3.
- acronym: CCPA
  expansion: California Consumer Privacy Act
  meaning: Gives California residents rights over the personal data that businesses hold on them.
- acronym: CCTV
  expansion: Closed-circuit Television
  meaning: Cameras whose video goes to private monitors and recorders.
- acronym: CEO
  expansion: Chief Executive Officer
  meaning: The most senior manager of an organization.
- acronym: CER
  expansion: Crossover Error Rate
  meaning: The point at which a biometric system's two error rates are equal; lower is better.
- acronym: CERT
  expansion: Computer Emergency Response Team
  meaning: A team that coordinates the response to incidents and publishes advisories.
- acronym: CFAA
  expansion: Computer Fraud and Abuse Act
  meaning: The US law that makes unauthorized access to computers a crime.
- acronym: CFB
  expansion: Cipher Feedback
  meaning: A mode that feeds ciphertext back into a block cipher to make it act as a stream cipher.
- acronym: CFO
  expansion: Chief Financial Officer
  meaning: The executive who answers for an organization's finances.
- acronym: CHAP
  expansion: Challenge Handshake Authentication Protocol
  meaning: Authenticates by hashing a challenge with a shared secret, so the password is never sent.
- acronym: CIA
  expansion: Confidentiality, Integrity, and Availability
  meaning: "The three goals of security: data stays secret, stays correct and is there when needed."
- acronym: CIO
  expansion: Chief Information Officer
  meaning: The executive who answers for the organization's information systems.
- acronym: CIRT
  expansion: Computer Incident Response Team
  meaning: The people assigned to investigate, contain and recover from security incidents.
- acronym: CIS
  expansion: Center for Internet Security
  meaning: A nonprofit that publishes hardening benchmarks and a prioritized list of controls.
- acronym: CISA
  expansion: Cybersecurity and Infrastructure Security Agency
  meaning: The US agency that issues security advisories and helps defend critical infrastructure.
- acronym: CISO
  expansion: Chief Information Security Officer
  meaning: The executive who leads the information security program.
- acronym: CMS
  expansion: Content Management System
  meaning: Software for publishing a website, often extended with plug-ins that need patching.
- acronym: COBO
  expansion: Corporate-owned, Business-only
  meaning: A model in which the organization owns the device and allows no personal use.
- acronym: COOP
  expansion: Continuity of Operations Planning
  meaning: Preparing to keep essential functions running, at another site or by hand, when normal means fail.
- acronym: COPE
  expansion: Corporate-owned, Personally Enabled
  meaning: A model in which the organization owns and manages the device but allows personal use.
- acronym: COPPA
  expansion: Children's Online Privacy Protection Act
  meaning: The US law on collecting data online from children under 13.
- acronym: CP
  expansion: Contingency Planning
  meaning: Preparing interim measures that restore a system's service after a disruption.
- acronym: CPU
  expansion: Central Processing Unit
  meaning: The processor that runs a computer's instructions.
- acronym: CRC
  expansion: Cyclic Redundancy Check
  meaning: A checksum that catches accidental corruption but not deliberate tampering.
- acronym: CRL
  expansion: Certificate Revocation List
  meaning: An issuer's signed list of the certificates that it withdrew before they expired.
- acronym: CSF
  expansion: Cybersecurity Framework
  meaning: NIST's security outcomes, grouped under Govern, Identify, Protect, Detect, Respond and Recover.
- acronym: CSO
  expansion: Chief Security Officer
  meaning: The executive who answers for security as a whole, often including physical security.
- acronym: CSP
  expansion: Cloud Service Provider
  meaning: A company that rents out computing, storage or applications over a network.
- acronym: CSR
  expansion: Certificate Signing Request
  meaning: The public key and identity details that an applicant sends to be signed into a certificate.
- acronym: CSRF
  expansion: Cross-site Request Forgery
  meaning: Tricks a signed-in user's browser into sending a request that the user never meant to make.
- acronym: CSU
  expansion: Channel Service Unit
  meaning: Equipment that ends a digital leased line at the customer's premises.
- acronym: CTM
  expansion: Counter Mode
  meaning: A mode that encrypts a running counter to make a keystream; usually written CTR.
  aliases: [CTR]
- acronym: CTO
  expansion: Chief Technology Officer
  meaning: The executive who leads technology strategy and product engineering.
- acronym: CVE
  expansion: Common Vulnerabilities and Exposures
  meaning: The public list that gives each disclosed vulnerability one identifier. The exam may say Common Vulnerability Enumeration.
- acronym: CVSS
  expansion: Common Vulnerability Scoring System
  meaning: Rates the severity of a vulnerability from 0 to 10.
- acronym: CYOD
  expansion: Choose Your Own Device
  meaning: A model in which staff pick their work device from an approved list.
- acronym: DAC
  expansion: Discretionary Access Control
  meaning: The owner of a resource decides who else may use it.
- acronym: DBA
  expansion: Database Administrator
  meaning: The person who runs, tunes, backs up and secures databases.
- acronym: DDoS
  expansion: Distributed Denial of Service
  meaning: An attack in which many machines flood a target until it cannot serve its users.
- acronym: DEP
  expansion: Data Execution Prevention
  meaning: Marks data memory as non-executable, so code injected there cannot run.
- acronym: DES
  expansion: Data Encryption Standard
  meaning: An obsolete block cipher whose 56-bit key can be found by brute force.
- acronym: DHCP
  expansion: Dynamic Host Configuration Protocol
  meaning: Hands a device its address, gateway and name servers when it joins a network.
- acronym: DHE
  expansion: Diffie-Hellman Ephemeral
  meaning: Key agreement with fresh keys for every session, which gives forward secrecy.
- acronym: DKIM
  expansion: DomainKeys Identified Mail
  meaning: Signs email so that receivers can verify the signing domain with a key published in DNS.
- acronym: DLL
  expansion: Dynamic Link Library
  meaning: A Windows file of shared code that programs load as they run.
- acronym: DLP
  expansion: Data Loss Prevention
  meaning: Recognizes sensitive data and stops it from leaving by email, upload or removable media.
- acronym: DMARC
  expansion: Domain-based Message Authentication, Reporting, and Conformance
  meaning: Tells receivers what to do with mail that has no SPF or DKIM pass aligned with its From domain.
- acronym: DMZ
  expansion: Demilitarized Zone
  meaning: The older name for a screened subnet, which holds the servers that the internet may reach.
- acronym: DNAT
  expansion: Destination Network Address Translation
  meaning: Rewrites a packet's destination address, typically to publish an internal server.
- acronym: DNS
  expansion: Domain Name System
  meaning: Looks up the addresses and other records that belong to a domain name.
- acronym: DNSSEC
  expansion: Domain Name System Security Extensions
  meaning: Signs DNS records so that resolvers can detect forged answers; it does not encrypt them.
- acronym: DOM
  expansion: Document Object Model
  meaning: The browser's in-memory form of a page, which scripts can read and change.
- acronym: DoS
  expansion: Denial of Service
  meaning: An attack that makes a system unavailable by exhausting or crashing it.
- acronym: DPO
  expansion: Data Protection Officer
  meaning: The independent adviser who monitors compliance with privacy law. The exam may say Data Privacy Officer.
- acronym: DRP
  expansion: Disaster Recovery Plan
  meaning: The steps for restoring systems and data after a major outage.
- acronym: DSA
  expansion: Digital Signature Algorithm
  meaning: An older public-key algorithm that signs but cannot encrypt.
- acronym: DSL
  expansion: Digital Subscriber Line
  meaning: Broadband carried over copper telephone lines.
- acronym: EAP
  expansion: Extensible Authentication Protocol
  meaning: A framework that carries many authentication methods, as used by 802.1X.
- acronym: ECB
  expansion: Electronic Codebook
  meaning: A cipher mode that encrypts each block alone, so repeated plaintext shows as a pattern.
- acronym: ECC
  expansion: Elliptic Curve Cryptography
  meaning: Public-key cryptography that matches the strength of RSA with far shorter keys.
- acronym: ECDHE
  expansion: Elliptic Curve Diffie-Hellman Ephemeral
  meaning: Fast key agreement on elliptic curves, with fresh keys per session for forward secrecy.
- acronym: ECDSA
  expansion: Elliptic Curve Digital Signature Algorithm
  meaning: A signing algorithm on elliptic curves, with short keys and signatures.
- acronym: EDR
  expansion: Endpoint Detection and Response
  meaning: An agent that records behavior on a host, flags attacks and lets responders isolate it.
- acronym: EF
  expansion: Exposure Factor
  meaning: The percentage of an asset's value that one incident destroys.
- acronym: EFS
  expansion: Encrypting File System
  meaning: The Windows feature that encrypts chosen files and folders for one user.
- acronym: ERP
  expansion: Enterprise Resource Planning
  meaning: One software suite that runs finance, purchasing, inventory and other core processes.
- acronym: ESN
  expansion: Electronic Serial Number
  meaning: A factory-set number that identified an older mobile phone to its network.
- acronym: ESP
  expansion: Encapsulating Security Payload
  meaning: The IPsec protocol that encrypts a packet's payload and can also protect its integrity.
- acronym: EULA
  expansion: End User License Agreement
  meaning: The terms on which a vendor lets someone use its software.
- acronym: FACL
  expansion: File System Access Control List
  meaning: Permissions on a file or directory for individually named users and groups.
- acronym: FAR
  expansion: False Acceptance Rate
  meaning: How often a biometric system admits the wrong person.
- acronym: FDE
  expansion: Full Disk Encryption
  meaning: Encrypts a whole drive, so a lost, powered-off device reveals nothing.
- acronym: FERPA
  expansion: Family Educational Rights and Privacy Act
  meaning: The US law that protects students' education records.
- acronym: FIDO2
  expansion: Fast Identity Online 2
  meaning: Standards for phishing-resistant sign-in with a key pair tied to each site.
- acronym: FIM
  expansion: File Integrity Monitoring
  meaning: Alerts when important files no longer match their recorded hashes. The exam may say File Integrity Management.
- acronym: FIPS
  expansion: Federal Information Processing Standards
  meaning: NIST standards that bind US agencies, such as FIPS 140 for cryptographic modules.
- acronym: FISMA
  expansion: Federal Information Security Modernization Act
  meaning: The US law that requires federal agencies to run security programs.
- acronym: FPGA
  expansion: Field-programmable Gate Array
  meaning: A chip whose logic can be reconfigured after it is made.
- acronym: FRR
  expansion: False Rejection Rate
  meaning: How often a biometric system turns away the right person.
- acronym: FTC
  expansion: Federal Trade Commission
  meaning: The US regulator that acts against unfair or deceptive business practices, including poor data security.
- acronym: FTP
  expansion: File Transfer Protocol
  meaning: Moves files, and the password, in cleartext over TCP ports 20 and 21.
- acronym: FTPS
  expansion: File Transfer Protocol Secure
  meaning: FTP protected by TLS; a different protocol from SFTP.
- acronym: GCM
  expansion: Galois/Counter Mode
  meaning: A cipher mode that encrypts data and authenticates it in one operation.
- acronym: GDPR
  expansion: General Data Protection Regulation
  meaning: The European Union's law on the personal data of people in the EU.
- acronym: GIF
  expansion: Graphics Interchange Format
  meaning: A pixel image format that supports simple animation.
- acronym: GLBA
  expansion: Gramm-Leach-Bliley Act
  meaning: The US law that makes financial institutions protect their customers' information.
- acronym: GPG
  expansion: GNU Privacy Guard
  meaning: Free software that encrypts and signs files and email to the OpenPGP standard.
- acronym: GPO
  expansion: Group Policy Object
  meaning: A set of settings that Active Directory enforces on Windows users and computers.
- acronym: GPS
  expansion: Global Positioning System
  meaning: Satellite signals from which a device works out where it is.
- acronym: GPU
  expansion: Graphics Processing Unit
  meaning: A highly parallel processor, which also makes password cracking fast.
- acronym: GRE
  expansion: Generic Routing Encapsulation
  meaning: Tunnels one protocol inside another, with no encryption of its own.
- acronym: HA
  expansion: High Availability
  meaning: A design that uses redundancy and failover to keep a service up when a part fails.
- acronym: HDD
  expansion: Hard Disk Drive
  meaning: Storage on spinning magnetic platters, which degaussing can erase.
- acronym: HIDS
  expansion: Host-based Intrusion Detection System
  meaning: Watches one computer's logs, files and processes and alerts without blocking.
- acronym: HIPAA
  expansion: Health Insurance Portability and Accountability Act
  meaning: The US law that sets privacy and security rules for health information.
- acronym: HIPS
  expansion: Host-based Intrusion Prevention System
  meaning: Watches activity on one computer and blocks what it judges malicious.
- acronym: HMAC
  expansion: Hash-based Message Authentication Code
  meaning: A hash computed with a shared secret key, proving both integrity and origin to key holders.
- acronym: HOTP
  expansion: HMAC-based One-time Password
  meaning: A single-use code derived from a secret and a counter; it does not expire with time.
- acronym: HR
  expansion: Human Resources
  meaning: The department that handles hiring, personnel records and departures.
- acronym: HSM
  expansion: Hardware Security Module
  meaning: A tamper-resistant device that generates, stores and uses keys for many systems.
- acronym: HSTS
  expansion: HTTP Strict Transport Security
  meaning: A response header that tells browsers to reach a site only over HTTPS.
- acronym: HTML
  expansion: Hypertext Markup Language
  meaning: The markup that gives a web page its structure and content.
- acronym: HTTP
  expansion: Hypertext Transfer Protocol
  meaning: The web's request and response protocol, in cleartext on TCP port 80.
- acronym: HTTPS
  expansion: Hypertext Transfer Protocol Secure
  meaning: Web traffic protected by TLS, on port 443.
- acronym: HVAC
  expansion: Heating, Ventilation, and Air Conditioning
  meaning: The building systems that control temperature, humidity and airflow.
- acronym: IaaS
  expansion: Infrastructure as a Service
  meaning: Rented virtual machines, storage and networks; the customer secures the operating system and above.
- acronym: IaC
  expansion: Infrastructure as Code
  meaning: Defining servers and networks in versioned files from which tools build them.
- acronym: IAM
  expansion: Identity and Access Management
  meaning: The processes and tools that create accounts, authenticate them and govern their rights.
- acronym: ICMP
  expansion: Internet Control Message Protocol
  meaning: Carries network errors and diagnostics such as ping; it has no ports.
- acronym: ICS
  expansion: Industrial Control System
  meaning: The computers and controllers that run a physical process, such as a production line.
- acronym: IDEA
  expansion: International Data Encryption Algorithm
  meaning: An older symmetric block cipher with a 128-bit key, used by early PGP.
- acronym: IDF
  expansion: Intermediate Distribution Frame
  meaning: A wiring closet that links one floor or area to the building's central wiring point, the MDF.
- acronym: IdP
  expansion: Identity Provider
  meaning: The service that authenticates users and vouches for them to other applications.
- acronym: IDS
  expansion: Intrusion Detection System
  meaning: Watches for signs of attack and raises alerts, but blocks nothing.
- acronym: IEC
  expansion: International Electrotechnical Commission
  meaning: The standards body that publishes the 27000 series jointly with ISO.
- acronym: IEEE
  expansion: Institute of Electrical and Electronics Engineers
  meaning: The body behind network standards such as 802.11 and 802.1X.
- acronym: IKE
  expansion: Internet Key Exchange
  meaning: Authenticates IPsec peers and negotiates their keys, on UDP port 500.
- acronym: IM
  expansion: Instant Messaging
  meaning: Real-time text chat, which often bypasses email filtering.
- acronym: IMAP
  expansion: Internet Message Access Protocol
  meaning: Reads mail that stays on the server, on TCP port 143, or 993 with TLS.
- acronym: IMAPS
  expansion: Internet Message Access Protocol Secure
  meaning: IMAP inside TLS, on TCP port 993.
- acronym: IoC
  expansion: Indicator of Compromise
  meaning: Evidence, such as a file hash or an address, that suggests a system was breached.
  aliases: [IOC]
- acronym: IoT
  expansion: Internet of Things
  meaning: Networked everyday devices and sensors, often with weak defaults and rare updates.
- acronym: IP
  expansion: Internet Protocol
  meaning: Addresses packets and routes them between networks.
- acronym: IPS
  expansion: Intrusion Prevention System
  meaning: Sits in the path of traffic and blocks what it recognizes as an attack.
- acronym: IPsec
  expansion: Internet Protocol Security
  meaning: A suite that authenticates and encrypts packets at the network layer, common in VPNs.
  aliases: [IPSec]
- acronym: IR
  expansion: Incident Response
  meaning: The organized handling of a security incident, from preparation to lessons learned.
- acronym: IRC
  expansion: Internet Relay Chat
  meaning: An old group chat protocol that botnets have used for command and control.
- acronym: IRP
  expansion: Incident Response Plan
  meaning: The document that sets the roles, steps and contacts for handling an incident.
- acronym: ISO
  expansion: International Organization for Standardization
  meaning: Publishes international standards, including 27001 for security management.
- acronym: ISP
  expansion: Internet Service Provider
  meaning: A company that connects customers to the internet.
- acronym: ISSO
  expansion: Information Systems Security Officer
  meaning: The person who looks after the day-to-day security of a particular system.
- acronym: IV
  expansion: Initialization Vector
  meaning: A non-secret starting value that makes the same plaintext encrypt differently each time.
- acronym: JPEG
  expansion: Joint Photographic Experts Group
  meaning: A compressed image format for photographs.
- acronym: KDC
  expansion: Key Distribution Center
  meaning: The trusted Kerberos server that authenticates users and issues tickets.
- acronym: KEK
  expansion: Key Encryption Key
  meaning: A key whose only job is to encrypt other keys.
- acronym: KRI
  expansion: Key Risk Indicator
  meaning: A measurement that gives early warning that a risk is growing.
- acronym: L2TP
  expansion: Layer 2 Tunneling Protocol
  meaning: A tunneling protocol with no encryption of its own, so it is paired with IPsec.
- acronym: LAN
  expansion: Local Area Network
  meaning: A network within one building or site.
- acronym: LDAP
  expansion: Lightweight Directory Access Protocol
  meaning: Queries and updates a directory of users and groups, on port 389.
- acronym: LDAPS
  expansion: Lightweight Directory Access Protocol Secure
  meaning: LDAP inside TLS, on TCP port 636.
- acronym: LEAP
  expansion: Lightweight Extensible Authentication Protocol
  meaning: Cisco's obsolete wireless sign-in method, open to offline dictionary attacks.
- acronym: MaaS
  expansion: Monitoring as a Service
  meaning: Monitoring of systems and applications that a provider delivers from the cloud.
- acronym: MAC
  expansion: Mandatory Access Control
  meaning: The system grants access by comparing labels with clearances, and owners cannot override it.
- acronym: MAC
  expansion: Media Access Control
  meaning: The part of the link layer that identifies each network interface by a hardware address.
- acronym: MAC
  expansion: Message Authentication Code
  meaning: A tag computed with a shared key that shows a message is unaltered and came from a key holder.
- acronym: MAN
  expansion: Metropolitan Area Network
  meaning: A network that links sites across one city.
- acronym: MBR
  expansion: Master Boot Record
  meaning: The first sector of an older disk, holding the boot code and partition table.
- acronym: MD5
  expansion: Message Digest 5
  meaning: A 128-bit hash that is unsafe for security because collisions are easy to make.
- acronym: MDF
  expansion: Main Distribution Frame
  meaning: A building's central wiring point, where outside lines meet the internal network.
- acronym: MDM
  expansion: Mobile Device Management
  meaning: Enforces settings on enrolled phones and tablets and can lock or wipe them remotely.
- acronym: MFA
  expansion: Multifactor Authentication
  meaning: Signing in with two or more different kinds of proof.
- acronym: MFD
  expansion: Multifunction Device
  meaning: Networked office equipment that prints, scans, copies and faxes, and may store what it handles.
- acronym: MFP
  expansion: Multifunction Printer
  meaning: A printer that also scans and copies, and may keep images of documents on its drive.
- acronym: ML
  expansion: Machine Learning
  meaning: Software that learns patterns from data instead of following written rules.
- acronym: MMS
  expansion: Multimedia Messaging Service
  meaning: Carrier messaging that carries pictures, audio and video.
- acronym: MOA
  expansion: Memorandum of Agreement
  meaning: Sets out what each party will do in a joint effort; firmer than a memorandum of understanding.
- acronym: MOU
  expansion: Memorandum of Understanding
  meaning: Records what two parties intend to do together, usually without binding them.
- acronym: MPLS
  expansion: Multiprotocol Label Switching
  meaning: Forwards traffic across a carrier's network by labels; it separates customers but does not encrypt.
- acronym: MRI
  expansion: Magnetic Resonance Imaging
  meaning: Medical scanning whose equipment runs embedded software that is often hard to patch.
- acronym: MS-CHAP
  expansion: Microsoft Challenge Handshake Authentication Protocol
  meaning: Microsoft's challenge-response sign-in, too weak to use outside an encrypted tunnel.
  aliases: [MSCHAP]
- acronym: MSA
  expansion: Master Service Agreement
  meaning: The umbrella contract whose terms govern all later work with a vendor.
- acronym: MSP
  expansion: Managed Service Provider
  meaning: A company that runs its customers' IT, usually with privileged remote access.
- acronym: MSSP
  expansion: Managed Security Service Provider
  meaning: A company that monitors and operates security tools for its customers.
- acronym: MTBF
  expansion: Mean Time Between Failures
  meaning: The average time that a repairable system runs before it fails again.
- acronym: MTD
  expansion: Maximum Tolerable Downtime
  meaning: The longest that a business process can be down before the harm is unacceptable.
- acronym: MTTF
  expansion: Mean Time to Failure
  meaning: The average life of a part that is replaced, not repaired.
- acronym: MTTR
  expansion: Mean Time to Repair
  meaning: The average time needed to get a failed system working again; also read as Mean Time to Recover.
- acronym: MTU
  expansion: Maximum Transmission Unit
  meaning: The largest packet that a link carries without fragmenting it.
- acronym: MX
  expansion: Mail Exchange
  meaning: The DNS record that names the servers which receive a domain's email.
- acronym: NAC
  expansion: Network Access Control
  meaning: Checks a device's identity and health before letting it onto the network.
- acronym: NAT
  expansion: Network Address Translation
  meaning: Rewrites addresses in packets, typically so that private hosts can reach the internet.
- acronym: NDA
  expansion: Non-disclosure Agreement
  meaning: A contract to keep shared information confidential.
- acronym: NetBIOS
  expansion: Network Basic Input/Output System
  meaning: Legacy Windows naming and session services, on ports 137 to 139.
- acronym: NFC
  expansion: Near Field Communication
  meaning: Radio that works across a few centimeters, as in tap-to-pay.
- acronym: NGFW
  expansion: Next-generation Firewall
  meaning: A firewall that also recognizes applications and users and inspects content.
- acronym: NIDS
  expansion: Network-based Intrusion Detection System
  meaning: Inspects a copy of network traffic and alerts on attacks without blocking them.
- acronym: NIPS
  expansion: Network-based Intrusion Prevention System
  meaning: Inspects network traffic inline and drops what it recognizes as an attack.
- acronym: NIST
  expansion: National Institute of Standards and Technology
  meaning: The US agency that publishes the Cybersecurity Framework and the SP 800 guides.
- acronym: NIST SP
  expansion: NIST Special Publication
  meaning: A guide from the US National Institute of Standards and Technology; the 800 series covers security.
  aliases: [SP 800]
- acronym: NOP
  expansion: No Operation
  meaning: A processor instruction that does nothing; long runs of it suggest an overflow exploit.
- acronym: NSA
  expansion: National Security Agency
  meaning: The US signals intelligence agency, which also protects national security systems.
- acronym: NTFS
  expansion: New Technology File System
  meaning: The Windows file system, with per-file permissions, auditing and encryption.
- acronym: NTLM
  expansion: New Technology LAN Manager
  meaning: Legacy Windows authentication that is open to pass-the-hash and relay attacks.
- acronym: NTP
  expansion: Network Time Protocol
  meaning: Keeps clocks in step over UDP port 123, which logs and Kerberos depend on.
- acronym: OAuth
  expansion: Open Authorization
  meaning: Gives an application limited access to an account through a token instead of the password.
  aliases: [OAUTH]
- acronym: OCSP
  expansion: Online Certificate Status Protocol
  meaning: Asks a responder whether one particular certificate has been revoked.
- acronym: OID
  expansion: Object Identifier
  meaning: A dotted number that names something, such as a certificate policy or an SNMP value.
- acronym: OS
  expansion: Operating System
  meaning: The software that manages a computer's hardware and runs its programs.
- acronym: OSI
  expansion: Open Systems Interconnection
  meaning: The seven-layer model of networking, from the physical layer up to the application.
- acronym: OSINT
  expansion: Open-source Intelligence
  meaning: Information gathered from sources that anyone can reach.
- acronym: OSPF
  expansion: Open Shortest Path First
  meaning: A link-state protocol that routers use to find paths inside one organization.
- acronym: OT
  expansion: Operational Technology
  meaning: Systems that monitor or control physical equipment, where safety and uptime come first.
- acronym: OTA
  expansion: Over the Air
  meaning: Delivery of updates or settings to a device by radio.
- acronym: OVAL
  expansion: Open Vulnerability and Assessment Language
  meaning: The SCAP language for machine-readable tests of a system's patches and settings.
- acronym: OWASP
  expansion: Open Worldwide Application Security Project
  meaning: A nonprofit that publishes application security guidance, including the Top 10.
- acronym: P12
  expansion: "PKCS #12"
  meaning: A password-protected file that holds a private key together with its certificate chain.
- acronym: P2P
  expansion: Peer to Peer
  meaning: A design in which computers exchange data directly, with no central server.
- acronym: P7B
  expansion: "PKCS #7"
  meaning: A file that bundles certificates and holds no private key.
- acronym: PaaS
  expansion: Platform as a Service
  meaning: The provider runs the operating system and runtime; the customer brings code and data.
- acronym: PAC
  expansion: Proxy Auto-configuration
  meaning: A script that tells a browser which proxy to use for each URL.
- acronym: PAM
  expansion: Pluggable Authentication Modules
  meaning: The Linux and Unix framework that lets programs share configurable sign-in methods.
- acronym: PAM
  expansion: Privileged Access Management
  meaning: Tools that vault administrator credentials, lend them for a limited time and record their use.
- acronym: PAP
  expansion: Password Authentication Protocol
  meaning: An obsolete sign-in method that sends the password in cleartext.
- acronym: PAT
  expansion: Port Address Translation
  meaning: Lets many hosts share one public address by giving each connection its own port.
- acronym: PBKDF2
  expansion: Password-based Key Derivation Function 2
  meaning: Stretches a salted password through many rounds of hashing to slow down guessing.
- acronym: PBX
  expansion: Private Branch Exchange
  meaning: An organization's own telephone switch.
- acronym: PCAP
  expansion: Packet Capture
  meaning: A recording of network packets, including their payloads.
- acronym: PCI DSS
  expansion: Payment Card Industry Data Security Standard
  meaning: The card industry's contractual rules for anyone who stores, processes or transmits card data.
  aliases: [PCI-DSS]
- acronym: PDF
  expansion: Portable Document Format
  meaning: A fixed-layout document format that can carry scripts, links and attachments.
- acronym: PDU
  expansion: Power Distribution Unit
  meaning: Feeds power to the equipment in a rack, often with remote metering and switching.
- acronym: PEAP
  expansion: Protected Extensible Authentication Protocol
  meaning: Runs a sign-in inside a TLS tunnel, so only the server needs a certificate.
- acronym: PED
  expansion: Personal Electronic Device
  meaning: A phone, tablet or wearable that someone carries; also called a portable electronic device.
- acronym: PEM
  expansion: Privacy Enhanced Mail
  meaning: The Base64 text format for certificates and keys, with BEGIN and END lines.
- acronym: PFS
  expansion: Perfect Forward Secrecy
  meaning: Past sessions stay secret even if the long-term private key is stolen later.
- acronym: PGP
  expansion: Pretty Good Privacy
  meaning: Encrypts and signs email and files, with keys vouched for by a web of trust.
- acronym: PHI
  expansion: Protected Health Information
  meaning: Identifiable health data held by providers, insurers and their vendors under HIPAA. The exam may say Personal Health Information.
- acronym: PII
  expansion: Personally Identifiable Information
  meaning: Data that identifies a person, alone or when combined with other data.
- acronym: PIN
  expansion: Personal Identification Number
  meaning: A short secret code, which counts as something you know.
- acronym: PIV
  expansion: Personal Identity Verification
  meaning: The US federal smart card for entering buildings and signing in to systems.
- acronym: PKCS
  expansion: Public Key Cryptography Standards
  meaning: A numbered family of formats and methods for keys, certificates and signing requests.
- acronym: PKI
  expansion: Public Key Infrastructure
  meaning: The authorities, policies and systems that issue, publish and revoke certificates.
- acronym: PNG
  expansion: Portable Network Graphics
  meaning: A pixel image format with lossless compression.
- acronym: POP
  expansion: Post Office Protocol
  meaning: Downloads mail from a server; version 3 uses TCP port 110, or 995 with TLS.
  aliases: [POP3]
- acronym: POP3S
  expansion: Post Office Protocol 3 Secure
  meaning: POP3 inside TLS, on TCP port 995.
- acronym: POTS
  expansion: Plain Old Telephone Service
  meaning: Analog telephone service over copper lines.
- acronym: PPP
  expansion: Point-to-Point Protocol
  meaning: Carries network traffic over a direct link between two devices and can authenticate them.
- acronym: PPTP
  expansion: Point-to-Point Tunneling Protocol
  meaning: An obsolete VPN protocol whose authentication and encryption are broken.
- acronym: PSK
  expansion: Pre-shared Key
  meaning: A secret that both sides are given beforehand, such as a Wi-Fi passphrase.
- acronym: PTZ
  expansion: Pan-tilt-zoom
  meaning: A camera that an operator can aim and zoom remotely.
- acronym: PUP
  expansion: Potentially Unwanted Program
  meaning: Software such as adware that comes bundled with something else and is not clearly malicious.
- acronym: QR
  expansion: Quick Response
  meaning: A square barcode that often holds a link which people cannot read before scanning it.
- acronym: RA
  expansion: Recovery Agent
  meaning: A person or account authorized to recover keys or decrypt data when the owner cannot.
- acronym: RA
  expansion: Registration Authority
  meaning: Verifies who is asking for a certificate before the certificate authority issues it.
- acronym: RACE
  expansion: Research and Development in Advanced Communications Technologies in Europe
  meaning: The European research program that produced the RIPEMD hash.
- acronym: RAD
  expansion: Rapid Application Development
  meaning: Building software through quick prototypes and feedback instead of long planning.
- acronym: RADIUS
  expansion: Remote Authentication Dial-in User Service
  meaning: Central AAA for Wi-Fi, VPN and switch access, on UDP ports 1812 and 1813.
- acronym: RAID
  expansion: Redundant Array of Independent Disks
  meaning: Combines drives for speed or to survive a drive failure; it is not a backup. The I is also read as Inexpensive.
- acronym: RAM
  expansion: Random Access Memory
  meaning: A computer's working memory, whose contents are lost when power goes.
- acronym: RAS
  expansion: Remote Access Server
  meaning: Accepts connections from remote users and admits them to the internal network.
- acronym: RAT
  expansion: Remote Access Trojan
  meaning: Malware that gives an attacker hidden, interactive control of a computer.
- acronym: RBAC
  expansion: Role-based Access Control
  meaning: Permissions belong to job roles, and people get them by holding a role.
- acronym: RBAC
  expansion: Rule-based Access Control
  meaning: Conditions set by an administrator, such as time of day, decide access for everyone alike.
- acronym: RC4
  expansion: Rivest Cipher 4
  meaning: A broken stream cipher, once used in WEP and TLS.
- acronym: RDP
  expansion: Remote Desktop Protocol
  meaning: Gives remote control of a Windows desktop, on port 3389.
- acronym: RFID
  expansion: Radio Frequency Identification
  meaning: Tags that a reader identifies by radio, as in badges and stock labels.
- acronym: RIPEMD
  expansion: RACE Integrity Primitives Evaluation Message Digest
  meaning: A family of hash functions from Europe, best known in its 160-bit form.
- acronym: ROI
  expansion: Return on Investment
  meaning: What spending gains or saves, relative to what it costs.
- acronym: RPO
  expansion: Recovery Point Objective
  meaning: How much data may be lost, stated as time; it sets how often to back up.
- acronym: RSA
  expansion: Rivest, Shamir, and Adleman
  meaning: A public-key algorithm for signing and encryption that relies on factoring being hard.
- acronym: RTBH
  expansion: Remotely Triggered Black Hole
  meaning: A routing announcement that makes upstream routers discard all traffic to a flooded address, legitimate or not.
- acronym: RTO
  expansion: Recovery Time Objective
  meaning: How soon a system must be working again after a disruption.
- acronym: RTOS
  expansion: Real-time Operating System
  meaning: An operating system that guarantees responses within deadlines, common in embedded devices.
- acronym: RTP
  expansion: Real-time Transport Protocol
  meaning: Carries live voice and video, without encryption.
- acronym: S/MIME
  expansion: Secure/Multipurpose Internet Mail Extensions
  meaning: Signs and encrypts individual email messages with certificates.
- acronym: SaaS
  expansion: Software as a Service
  meaning: A finished application run by a provider; the customer manages its own data, users and settings.
- acronym: SAE
  expansion: Simultaneous Authentication of Equals
  meaning: The password exchange of WPA3-Personal, which prevents offline guessing.
- acronym: SAML
  expansion: Security Assertion Markup Language
  meaning: Signed XML with which an identity provider tells a web application who has signed in.
- acronym: SAN
  expansion: Storage Area Network
  meaning: A dedicated network that presents shared block storage to servers.
- acronym: SAN
  expansion: Subject Alternative Name
  meaning: The certificate extension that lists every name for which the certificate is valid.
- acronym: SASE
  expansion: Secure Access Service Edge
  meaning: Wide area networking and security controls delivered together as a cloud service.
- acronym: SCADA
  expansion: Supervisory Control and Data Acquisition
  meaning: Monitors and controls industrial equipment at widely spread sites from one center.
- acronym: SCAP
  expansion: Security Content Automation Protocol
  meaning: A suite of formats that lets tools check settings and vulnerabilities in the same way.
- acronym: SCEP
  expansion: Simple Certificate Enrollment Protocol
  meaning: Lets managed devices request and receive certificates automatically.
- acronym: SCP
  expansion: Secure Copy Protocol
  meaning: Copies files over SSH, on TCP port 22.
- acronym: SD-WAN
  expansion: Software-defined Wide Area Network
  meaning: Steers traffic between sites over several kinds of link according to central policy.
- acronym: SDK
  expansion: Software Development Kit
  meaning: The libraries and tools supplied for building software on a platform.
- acronym: SDLC
  expansion: Software Development Life Cycle
  meaning: The stages that software passes through, from requirements to retirement.
- acronym: SDLM
  expansion: Software Development Life Cycle Methodology
  meaning: The way a team organizes the stages of development, such as agile or waterfall.
- acronym: SDN
  expansion: Software-defined Networking
  meaning: Moves forwarding decisions out of network devices and into a programmable controller.
- acronym: SED
  expansion: Self-encrypting Drive
  meaning: A drive whose own hardware encrypts everything written to it.
- acronym: SEH
  expansion: Structured Exception Handler
  meaning: Windows error-handling code whose address an overflow exploit may overwrite.
- acronym: SELinux
  expansion: Security-Enhanced Linux
  meaning: The Linux kernel feature that enforces mandatory access control with labels.
  aliases: [SE Linux]
- acronym: SFTP
  expansion: SSH File Transfer Protocol
  meaning: Transfers files inside an SSH session, on TCP port 22. The exam may say Secured File Transfer Protocol.
- acronym: SHA
  expansion: Secure Hash Algorithm
  meaning: NIST's family of hash functions; SHA-1 is broken, while SHA-2 and SHA-3 are current.
- acronym: SHTTP
  expansion: Secure Hypertext Transfer Protocol
  meaning: An obsolete way to protect single web messages; it is not HTTPS.
  aliases: [S-HTTP]
- acronym: SIEM
  expansion: Security Information and Event Management
  meaning: Collects logs from many sources, correlates them and raises alerts.
- acronym: SIM
  expansion: Subscriber Identity Module
  meaning: The chip that identifies a subscriber to a mobile network.
- acronym: SIP
  expansion: Session Initiation Protocol
  meaning: Sets up and ends voice and video calls, on port 5060, or 5061 with TLS.
- acronym: SLA
  expansion: Service-level Agreement
  meaning: Sets measurable service targets, such as uptime, and the remedy for missing them.
- acronym: SLE
  expansion: Single Loss Expectancy
  meaning: "What one occurrence of a risk costs: the asset's value times the exposure factor."
- acronym: SMB
  expansion: Server Message Block
  meaning: Windows file and printer sharing, on TCP port 445.
- acronym: SMS
  expansion: Short Message Service
  meaning: Carrier text messaging, which is not encrypted end to end.
- acronym: SMTP
  expansion: Simple Mail Transfer Protocol
  meaning: Sends email; servers relay it to one another on TCP port 25.
- acronym: SMTPS
  expansion: Simple Mail Transfer Protocol Secure
  meaning: Mail submission inside TLS from the first byte, on TCP port 465.
- acronym: SNMP
  expansion: Simple Network Management Protocol
  meaning: Polls network devices and receives their traps; only version 3 adds encryption.
- acronym: SOAP
  expansion: Simple Object Access Protocol
  meaning: An XML message format for calling web services.
- acronym: SOAR
  expansion: Security Orchestration, Automation, and Response
  meaning: Runs playbooks that carry out response steps across many security tools.
- acronym: SoC
  expansion: System on Chip
  meaning: A processor, memory and interfaces combined on a single chip.
- acronym: SOC
  expansion: Security Operations Center
  meaning: The team that watches alerts, triages them and starts the response.
- acronym: SOC
  expansion: System and Organization Controls
  meaning: Reports in which an independent auditor gives an opinion on the controls of a service provider.
- acronym: SOW
  expansion: Statement of Work
  meaning: Lists the tasks, deliverables and dates of one particular project.
- acronym: SOX
  expansion: Sarbanes-Oxley Act
  meaning: The US law that requires public companies to keep controls over financial reporting.
- acronym: SPAN
  expansion: Switched Port Analyzer
  meaning: A switch feature that copies traffic to a monitoring port.
- acronym: SPF
  expansion: Sender Policy Framework
  meaning: A DNS record that lists the servers allowed to send mail for a domain.
- acronym: SPIM
  expansion: Spam over Instant Messaging
  meaning: Unsolicited messages sent through chat services. The exam may say Spam over Internet Messaging.
- acronym: SQL
  expansion: Structured Query Language
  meaning: The language for querying and changing relational databases.
- acronym: SQLi
  expansion: SQL Injection
  meaning: Input crafted so that a database runs it as part of a query.
- acronym: SRTP
  expansion: Secure Real-time Transport Protocol
  meaning: Encrypts and authenticates live voice and video streams.
- acronym: SSD
  expansion: Solid-state Drive
  meaning: Flash storage, which neither degaussing nor ordinary overwriting reliably erases.
- acronym: SSH
  expansion: Secure Shell
  meaning: Encrypted remote command line and tunneling, on TCP port 22.
- acronym: SSID
  expansion: Service Set Identifier
  meaning: The name of a Wi-Fi network.
- acronym: SSL
  expansion: Secure Sockets Layer
  meaning: The obsolete forerunner of TLS, whose name is still used loosely for it.
- acronym: SSO
  expansion: Single Sign-on
  meaning: One sign-in that opens many applications.
- acronym: STARTTLS
  expansion: Start Transport Layer Security
  meaning: A command that upgrades a cleartext connection to TLS on the same port.
- acronym: STIX
  expansion: Structured Threat Information Expression
  meaning: A machine-readable format for describing threat intelligence. The exam may say Structured Threat Information Exchange.
- acronym: SVG
  expansion: Scalable Vector Graphics
  meaning: An XML image format that can contain script.
- acronym: SWG
  expansion: Secure Web Gateway
  meaning: A proxy that filters users' web traffic by category, reputation and content.
- acronym: SYN
  expansion: Synchronize
  meaning: The TCP flag that asks to open a connection.
- acronym: TACACS+
  expansion: Terminal Access Controller Access-Control System Plus
  meaning: AAA for administering network devices, with per-command authorization, on TCP port 49.
- acronym: TAXII
  expansion: Trusted Automated Exchange of Intelligence Information
  meaning: Transports STIX threat intelligence over HTTPS. The exam may say Trusted Automated Exchange of Indicator Information.
- acronym: TCP
  expansion: Transmission Control Protocol
  meaning: Reliable, ordered transport that begins with a three-way handshake.
- acronym: TCP/IP
  expansion: Transmission Control Protocol/Internet Protocol
  meaning: The family of protocols on which the internet runs.
- acronym: TFTP
  expansion: Trivial File Transfer Protocol
  meaning: Simple file transfer with no sign-in or encryption, on UDP port 69.
- acronym: TGT
  expansion: Ticket Granting Ticket
  meaning: The Kerberos ticket issued at sign-in and used to request tickets for services.
- acronym: TKIP
  expansion: Temporal Key Integrity Protocol
  meaning: The deprecated RC4-based encryption of the original WPA.
- acronym: TLS
  expansion: Transport Layer Security
  meaning: Encrypts a connection and authenticates the server, and optionally the client.
- acronym: TOC
  expansion: Time of Check
  meaning: The moment at which a program tests a condition that may change before it acts.
- acronym: TOTP
  expansion: Time-based One-time Password
  meaning: A code derived from a secret and the clock, typically changing every 30 seconds.
- acronym: TOU
  expansion: Time of Use
  meaning: The moment at which a program acts on something that it checked earlier.
- acronym: TPM
  expansion: Trusted Platform Module
  meaning: A chip in one computer that guards its keys and records measurements of its boot.
- acronym: TSIG
  expansion: Transaction Signature
  meaning: Authenticates DNS updates and zone transfers with a shared secret.
- acronym: TTLS
  expansion: Tunneled Transport Layer Security
  meaning: An EAP method that runs another sign-in inside a TLS tunnel, with no client certificate needed.
- acronym: TTP
  expansion: Tactics, Techniques, and Procedures
  meaning: The characteristic way in which an attacker works, from goals down to exact steps.
- acronym: TXT
  expansion: Text Record
  meaning: The DNS record type in which SPF, DKIM and DMARC data are published.
- acronym: UAT
  expansion: User Acceptance Testing
  meaning: Users confirm that a system meets their needs before it goes live.
- acronym: UAV
  expansion: Unmanned Aerial Vehicle
  meaning: A drone, which can carry a camera or wireless gear over a fence.
- acronym: UBA
  expansion: User Behavior Analytics
  meaning: Learns how each user normally acts and flags departures from it.
- acronym: UDP
  expansion: User Datagram Protocol
  meaning: Connectionless transport with no handshake, which makes source addresses easy to spoof.
- acronym: UEFI
  expansion: Unified Extensible Firmware Interface
  meaning: The modern firmware that starts a computer and provides Secure Boot.
- acronym: UEM
  expansion: Unified Endpoint Management
  meaning: Manages phones, laptops and other endpoints from one console.
- acronym: UPS
  expansion: Uninterruptible Power Supply
  meaning: A battery that carries equipment through a short outage or until a generator starts.
- acronym: URI
  expansion: Uniform Resource Identifier
  meaning: A string that identifies a resource by name or by location.
- acronym: URL
  expansion: Uniform Resource Locator
  meaning: An address that says where a resource is and which protocol reaches it.
- acronym: USB
  expansion: Universal Serial Bus
  meaning: The common connector for peripherals, storage and charging.
- acronym: USB OTG
  expansion: USB On-The-Go
  meaning: Lets a phone or tablet act as the host for drives and other USB devices.
- acronym: UTC
  expansion: Coordinated Universal Time
  meaning: The reference time that lets logs from different time zones be compared.
- acronym: UTM
  expansion: Unified Threat Management
  meaning: One appliance that combines a firewall, malware scanning, filtering and more.
- acronym: UTP
  expansion: Unshielded Twisted Pair
  meaning: Ordinary copper network cable, with no shielding against interference.
- acronym: VBA
  expansion: Visual Basic for Applications
  meaning: The macro language of Microsoft Office, often abused in malicious documents.
- acronym: VDE
  expansion: Virtual Desktop Environment
  meaning: The hosted desktop, with its applications and settings, that a remote user works in.
- acronym: VDI
  expansion: Virtual Desktop Infrastructure
  meaning: Runs users' desktops on central servers, so data stays off their devices.
- acronym: VLAN
  expansion: Virtual Local Area Network
  meaning: A separate broadcast domain created by configuring switches.
- acronym: VLSM
  expansion: Variable Length Subnet Masking
  meaning: Dividing one address block into subnets of different sizes.
- acronym: VM
  expansion: Virtual Machine
  meaning: A computer made of software, with its own operating system, run by a hypervisor.
- acronym: VoIP
  expansion: Voice over IP
  meaning: Telephone calls carried over a data network.
- acronym: VPC
  expansion: Virtual Private Cloud
  meaning: A customer's logically isolated network inside a public cloud.
- acronym: VPN
  expansion: Virtual Private Network
  meaning: An encrypted tunnel across a network that is not trusted.
- acronym: VTC
  expansion: Video Teleconferencing
  meaning: Live meetings by video and audio over a network.
- acronym: WAF
  expansion: Web Application Firewall
  meaning: Inspects web requests to an application and blocks attacks such as injection.
- acronym: WAP
  expansion: Wireless Access Point
  meaning: The radio through which Wi-Fi clients join a wired network.
- acronym: WEP
  expansion: Wired Equivalent Privacy
  meaning: The first Wi-Fi encryption, which can be cracked in minutes.
- acronym: WIDS
  expansion: Wireless Intrusion Detection System
  meaning: Listens for rogue access points and wireless attacks and raises alerts.
- acronym: WIPS
  expansion: Wireless Intrusion Prevention System
  meaning: Detects rogue wireless devices and actively disrupts their connections.
- acronym: WLAN
  expansion: Wireless Local Area Network
  meaning: A local network that devices join by Wi-Fi.
- acronym: WO
  expansion: Work Order
  meaning: Authorizes one specific job, usually under an existing contract.
- acronym: WPA
  expansion: Wi-Fi Protected Access
  meaning: The family of Wi-Fi security standards that replaced WEP; its first version is obsolete.
- acronym: WPA2
  expansion: Wi-Fi Protected Access 2
  meaning: Wi-Fi security based on AES, whose shared passphrase can be guessed offline from a captured handshake.
- acronym: WPA3
  expansion: Wi-Fi Protected Access 3
  meaning: Current Wi-Fi security, which adds SAE against offline guessing and protects management frames.
- acronym: WPS
  expansion: Wi-Fi Protected Setup
  meaning: Joins devices to Wi-Fi by button or PIN; the PIN can be found by brute force.
- acronym: WTLS
  expansion: Wireless Transport Layer Security
  meaning: An obsolete variant of TLS for early mobile web browsing.
- acronym: XCCDF
  expansion: Extensible Configuration Checklist Description Format
  meaning: The SCAP format for writing security checklists and benchmarks.
- acronym: XDR
  expansion: Extended Detection and Response
  meaning: Correlates detections and responds across endpoints, network, email and cloud.
- acronym: XML
  expansion: Extensible Markup Language
  meaning: A text format that structures data with nested tags.
- acronym: XOR
  expansion: Exclusive Or
  meaning: A bit operation that gives 1 when its inputs differ; applying the same key twice undoes it.
- acronym: XSRF
  expansion: Cross-site Request Forgery
  meaning: "Another spelling of CSRF: a forged request that rides on the victim's signed-in session."
- acronym: XSS
  expansion: Cross-site Scripting
  meaning: Injecting script into a trusted site so that it runs in other users' browsers.
