title: Practice exam B
items:
  - id: b-mitigate-test-findings
    objective: "2.5"
    type: match
    prompt: A penetration test of a hotel group produced five findings. Assign the mitigation that most directly removes each one. One mitigation is left over.
    categories: [Segmentation, Least privilege, Patching, Encryption, Application allow list, Configuration enforcement]
    entries:
      - text: A laptop on the guest Wi-Fi could open connections to the door lock server.
        category: Segmentation
        note: Guests and building systems belong in separate zones with no path between them.
      - text: The account that prints nightly room reports could also issue refunds and create users.
        category: Least privilege
        note: A reporting job needs to read room data and nothing more.
      - text: The booking server fell to an exploit for a flaw that its vendor corrected in January.
        category: Patching
        note: The fix existed and had only to be installed.
      - text: A backup drive taken from a courier's van opened on the tester's own computer.
        category: Encryption
        note: Once media are in someone else's hands, only the lack of a key keeps them unreadable.
      - text: Host firewalls that were on when the PCs were issued had been switched off during troubleshooting and left off.
        category: Configuration enforcement
        note: A tool that keeps reapplying the baseline would have restored the setting.
    explanation: Name the weakness before choosing the control. Too much reach calls for segmentation, too many rights for least privilege, a known flaw for a patch, readable media for encryption, and drifting settings for enforcement. No finding involved running an unapproved program.

  - id: b-replace-mail-gateway
    objective: "1.3"
    type: order
    prompt: You are replacing a company's mail gateway as a normal change, and no work on it may start until it is logged. The change board will approve it only after seeing test results, and the tests are designed around the systems that could be affected. Put the steps in order.
    steps:
      - text: Open a request that names the owner and the purpose
        note: The request creates the record to which all of the later evidence is attached.
      - text: Work out which systems and teams rely on the gateway
        note: The impact analysis shows what has to be tested and who has to be told.
      - text: Rehearse the cutover and the backout in a lab
        note: The rehearsal produces the results that the board wants to see.
      - text: Obtain the board's approval and a maintenance window
        note: Production may be touched only after the risk has been formally accepted.
      - text: Move production mail to the new gateway and verify it
        note: The work and its checks take place inside the approved window.
      - text: Publish the as-built diagrams and close the request
        note: Documentation describes what was actually done, so it completes the change.
    explanation: A normal change is requested, analyzed, tested, approved, implemented and documented. Each step supplies what the following one needs, so approvers decide on evidence and the records end up matching reality.
    source: NIST SP 800-128, section 3.3.2

  - id: b-design-remote-connections
    objective: "3.2"
    type: table
    prompt: An engineering firm needs the three connections described. Choose the technology and the setting that meet each one's requirements.
    exhibit: |
      FACTORY    Join its whole LAN to the head office
                 LAN, gateway to gateway. Hide the
                 hosts' addresses and data from the
                 internet.
      TRAVELERS  Connect from networks that pass only
                 TCP 443. The head office must filter
                 all of their web browsing.
      DESK JACKS Admit only company PCs, each proving
                 itself with a certificate.
                 No passwords.
    columns: [Technology, Setting]
    rows:
      - label: Factory
        cells:
          - answer: IPsec with ESP
            wrong: [IPsec with AH, GRE alone, 802.1X]
            note: Of these, only ESP encrypts the traffic that it carries.
          - answer: Tunnel mode
            wrong: [Transport mode, Monitor mode]
            note: Wrapping each whole packet in a new one conceals the addresses of the hosts behind the gateways.
      - label: Travelers
        cells:
          - answer: TLS VPN
            wrong: [L2TP with IPsec, PPTP VPN, IPsec with AH]
            note: It runs over the same port as HTTPS, while the others need ports or protocols that those networks block.
          - answer: Full tunnel
            wrong: [Split tunnel, Per-app tunnel for mail]
            note: Browsing reaches the head office filter only if all traffic enters the VPN.
      - label: Desk jacks
        cells:
          - answer: 802.1X
            wrong: [MAC filtering, DHCP snooping, WPA3-Personal]
            note: It keeps a wired port closed until the device has authenticated.
          - answer: EAP-TLS
            wrong: [PEAP with MS-CHAPv2, EAP-TTLS with PAP, EAP-MD5]
            note: The other three methods all authenticate the client with a password.
    explanation: Sites are usually joined with IPsec in tunnel mode, and roaming users with a TLS VPN that passes through restrictive networks. On the LAN, 802.1X controls the port and the EAP method decides what counts as proof.
    source: NIST SP 800-77 Rev. 1, sections 4.1.1 and 8.2
    senses:
      MAC: Media Access Control

  - id: b-review-mdm-profile
    objective: "4.1"
    type: select
    prompt: A company's BYOD policy says that work data must stay inside managed apps, that phones with a modified OS must get no access, and that IT must never erase personal content. It also requires encryption, a passcode of at least six digits and a lock within five minutes. Which settings in this MDM profile violate the policy? Choose three.
    exhibit: |
      PROFILE: personal-phones
      passcode_minimum_digits     8
      auto_lock_seconds           120
      storage_encryption          required
      paste_work_to_personal      allowed
      paste_personal_to_work      allowed
      on_root_detected            notify user
      on_employee_exit            factory reset
      personal_app_installs       allowed
    options:
      - text: Pasting from work apps to personal apps
        correct: true
        note: It lets company data leave the managed container.
      - text: The action when rooting is detected
        correct: true
        note: A notification leaves the modified phone connected, and the policy says to cut it off.
      - text: The action when an employee leaves
        correct: true
        note: A factory reset destroys personal content, where a selective wipe would remove only work data.
      - text: Pasting from personal apps to work apps
        note: Text moving in that direction takes no work data out of the managed apps.
      - text: The delay before the screen locks
        note: Two minutes is well inside the five that are allowed.
      - text: The minimum length of the passcode
        note: Eight digits is stricter than the policy's minimum, which is permitted.
      - text: Installation of personal apps
        note: The phones belong to the employees, and the policy does not restrict their own apps.
    explanation: On a personal phone, MDM should protect the work container and leave the rest alone. That means blocking data from flowing out of it, refusing devices whose protections are broken, and wiping only the container.
    source: NIST SP 800-124 Rev. 2, section 4.3.1

  - id: b-name-the-engagements
    objective: "5.5"
    type: match
    prompt: A credit union's assurance calendar lists five activities for the year. Assign the kind of audit or test that each one is. One kind is left over.
    categories:
      [
        Self-assessment,
        Internal audit,
        Regulatory examination,
        Third-party audit,
        Integrated penetration test,
        Physical penetration test,
      ]
    entries:
      - text: The network team scores its own firewalls against a checklist.
        category: Self-assessment
        note: The people who run the controls are the ones rating them.
      - text: Employees who report to a committee of the board sample loan files for compliance with policy.
        category: Internal audit
        note: They are on the payroll but independent of the work that they review.
      - text: The agency that grants the credit union's charter sends a team on dates of its own choosing.
        category: Regulatory examination
        note: A supervisor reviews by legal authority and is neither hired nor invited.
      - text: A hired accounting firm tests controls and signs an opinion that partners can rely on.
        category: Third-party audit
        note: An outside firm's formal opinion carries weight because it has no stake in the result.
      - text: Hired attackers and the monitoring team share a room, improving each alert before trying the next technique.
        category: Integrated penetration test
        note: Offense and defense are cooperating in real time, which is also called purple teaming.
    explanation: Ask who performs the work and to whom they answer. Independence grows from self-assessment through internal audit to outside review, and a regulator acts by law and needs no invitation. None of these activities tries to get past doors or guards.

  - id: b-discourage-record-snooping
    objective: "1.1"
    type: choice
    prompt: Emergency room staff must be able to open any patient's chart at once, and some have been browsing their neighbors' records. Every access is already logged and reviewed, although few employees know it. The privacy officer wants to add a deterrent control. Which measure fits?
    answer: Display a notice that access is audited and misuse is punished
    explanation: A deterrent leaves the action possible and changes the person's willingness to take it. Monitoring deters only when people know about it and expect consequences.
    wrong:
      - option: Limit each employee to the charts of assigned patients
        note: That is preventive, and it would block the emergency access that staff need.
      - option: Flag accesses where employee and patient share a street
        note: A silent rule improves detection and discourages nobody who is unaware of it.
      - option: Notify and compensate patients whose charts were misused
        note: Making amends afterward is corrective.
    source: NIST SP 800-53 Rev. 5, AC-8

  - id: b-operational-control-samples
    objective: "1.1"
    type: select
    prompt: An assessor has finished with a company's technical, managerial and physical controls and now asks for evidence of its operational controls. Which records should the security manager provide? Choose two.
    options:
      - text: Sign-off sheets from the daily manual log review
        correct: true
        note: Reading the logs is a routine that people carry out.
      - text: Logs of technicians' weekly backup tape rotation
        correct: true
        note: Moving tapes is day-to-day work that depends on staff doing it.
      - text: The latest company-wide risk assessment report
        note: Assessing risk directs the program, which makes it managerial.
      - text: An export of the perimeter firewall's rule set
        note: Rules that a device enforces by itself are technical.
      - text: The specification of the data center's fencing
        note: A barrier that stops people bodily is a physical control.
    explanation: The category depends on what carries the control out. Operational controls are performed by people in daily work, technical ones by systems and physical ones by barriers, while managerial ones plan and oversee the rest.
    source: NIST SP 800-39, Appendix B

  - id: b-fire-exit-propped-open
    objective: "1.2"
    type: choice
    prompt: Testers get into a data center twice. First they follow an employee through the badge-controlled entrance, and then they use a fire exit that staff wedge open during breaks. Which pair of controls, for the entrance and the exit in that order, best addresses the findings?
    answer: A vestibule and a contact sensor
    explanation: Tailgating is stopped by admitting one person at a time, and not by asking that person for more proof. A fire exit must open freely from inside, so it needs a sensor that alerts the guards when it stays open.
    wrong:
      - option: A vestibule and a badge reader
        note: A reader on the fire exit is irrelevant while the door is standing open.
      - option: A biometric lock and a contact sensor
        note: The employee would pass the stronger check, and the testers would still follow.
      - option: A biometric lock and a badge reader
        note: Both authenticate whoever opens a door, and the testers opened neither one.
    source: NIST SP 800-53 Rev. 5, PE-3(8) and PE-6(1)

  - id: b-fewer-prompts-more-scrutiny
    objective: "1.2"
    type: choice
    prompt: Employees are challenged for MFA a dozen times a day and have begun approving without looking. The CISO wants routine work from a usual device to go unchallenged, while unusual requests face stronger checks. Which zero trust concept should be applied?
    answer: Adaptive identity
    explanation: Adaptive identity weighs signals such as device, location and behavior on each request and asks for proof in proportion to the risk. Rare prompts are also more likely to be read.
    wrong:
      - option: Implicit trust zones
        note: Trusting a zone would drop the checks for everything in it, unusual or not.
      - option: Threat scope reduction
        note: That limits what an account can reach and leaves the prompts as they are.
      - option: Separation of control and data planes
        note: That divides deciding from enforcing and does not vary the proof demanded.
    source: NIST SP 800-53 Rev. 5, IA-10

  - id: b-who-deleted-the-route
    objective: "1.2"
    type: choice
    prompt: Network engineers sign in to routers with personal accounts, and a central server limits which commands each may run. After an outage, the team can see who was signed in, but not which of three senior engineers deleted a route. What needs to be enabled?
    answer: Command accounting
    explanation: Authentication establishes who someone is, authorization what they may do, and accounting what they did. Only the third leaves a trail that ties an action to a person.
    wrong:
      - option: Command authorization
        note: That is already in place, and all three engineers were entitled to the command.
      - option: Multifactor authentication
        note: The engineers' identities are not in doubt.
      - option: Mutual authentication
        note: Having the router prove its identity would record nothing that was typed.
    source: RFC 4949, "accountability"

  - id: b-one-way-schema-change
    objective: "1.3"
    type: choice
    prompt: A change will install version 9 of an ERP system, which converts the database to a format that version 8 cannot read. The backout plan says only, "Reinstall version 8." What should the reviewer require before the change is approved?
    answer: A tested restore of a database backup taken beforehand
    explanation: A backout plan has to reverse everything that the change alters, including data. When a conversion runs one way only, the way back is a backup that is known to restore.
    wrong:
      - option: A verified copy of the version 8 installer on the server
        note: The old program would install and then be unable to open the converted data.
      - option: A notice to stakeholders about the expected downtime
        note: Users should be told, but a notice makes nothing reversible.
      - option: A commit of the new settings to version control
        note: The repository tracks configuration and does not hold the business data.

  - id: b-signing-key-on-build-server
    objective: "1.4"
    type: choice
    prompt: A software company keeps its release signing key in a password-protected file that eight build servers load. It wants all eight to go on signing, but nobody, even with root access to them, should be able to copy the key. What is the best solution?
    answer: Generate a new key inside a network HSM
    explanation: A hardware security module performs the signing itself and never releases the private key. Servers send it a digest and receive a signature, so compromising one does not yield a copy.
    wrong:
      - option: Encrypt the disks of the build servers
        note: Root on a running server reads the file and the memory as before.
      - option: Place the key in escrow with a third party
        note: Escrow adds a copy for recovery and protects none of the existing ones.
      - option: Fetch the key from a vault for each build
        note: The key would still arrive in the server's memory, where root can take it.
    source: OWASP Cryptographic Storage Cheat Sheet, "Key Storage"

  - id: b-stolen-field-recorder
    objective: "1.4"
    type: choice
    prompt: Reporters carry audio recorders that may be seized and taken apart. Each recording must be encrypted as it is saved, and nothing stored on the recorder may be enough to decrypt it. Editors will decrypt the files at the newsroom. Which key should be loaded onto the recorders?
    answer: The newsroom's public key
    explanation: With asymmetric encryption, the ability to encrypt does not include the ability to decrypt. In practice, the recorder encrypts each file with a fresh symmetric key, wraps that key with the public key and discards the original.
    wrong:
      - option: The newsroom's private key
        note: That is the key that decrypts, so it must stay at the newsroom.
      - option: A shared AES-256 key
        note: A symmetric key both encrypts and decrypts, so one seized recorder would expose every file.
      - option: A unique AES key per device
        note: Each recorder would still hold the key to its own recordings.
    source: RFC 4949, "asymmetric cryptography"

  - id: b-revocation-on-slow-links
    objective: "1.4"
    type: choice
    prompt: Payment terminals on slow cellular links download a 30 MB file from the CA every day, only to check that one server's certificate has not been revoked. The operator wants less traffic and fresher results. What should the terminals use?
    answer: OCSP queries
    explanation: A CRL lists every certificate that a CA has revoked, so it grows large and is published only periodically. OCSP asks about a single certificate and returns a short signed answer.
    wrong:
      - option: Hourly CRL downloads
        note: The results would be fresher at 24 times the traffic.
      - option: Certificate pinning
        note: A pin says which certificate to expect and not whether it has been revoked.
      - option: SCEP enrollment
        note: That obtains certificates for devices and is not a lighter status check.
    source: RFC 4949, "Online Certificate Status Protocol"

  - id: b-fix-password-table
    objective: "1.4"
    type: select
    prompt: A tester with a copy of a site's user table notices that 212 accounts have the same password hash. She also finds that her hardware can test nine billion guesses a second. Which changes address these findings? Choose two.
    options:
      - text: Add a unique random salt to each password
        correct: true
        note: Equal passwords would then produce different hashes and have to be attacked one by one.
      - text: Use a key stretching algorithm
        correct: true
        note: A deliberately costly function cuts the guessing rate by orders of magnitude.
      - text: Add one long site-wide salt to every password
        note: Accounts with the same password would still share a hash.
      - text: Move from SHA-256 to SHA-512
        note: The digest is longer, but the function is still fast and still unsalted.
      - text: Encrypt the volume that holds the table
        note: A table exported through the database comes out decrypted.
    explanation: The two findings need two remedies. Salts hide which users share a password and defeat precomputed tables, and stretching makes every guess expensive.
    source: OWASP Password Storage Cheat Sheet, "Introduction"

  - id: b-animal-testing-leak
    objective: "2.1"
    type: choice
    prompt: Intruders have copied a cosmetics company's animal testing records. Analysts are deciding whether the actor is a hacktivist group or organized crime. Which development would point most strongly to hacktivists?
    answer: The files are published in full with no prior contact
    explanation: Both actors use leaks and publicity, so look at what the leak achieves. Criminals hold data back because it is their means of getting paid, while a group with a cause gains most by releasing it.
    wrong:
      - option: A sample appears on a leak site beside a countdown
        note: A sample and a deadline are the usual way to press a victim for payment.
      - option: The company's website is hit by a DDoS attack
        note: Activists use floods as protest and extortionists as pressure, so it fits both.
      - option: Customers are told to urge the company to negotiate
        note: Contacting a victim's customers is a known way to force a ransom.

  - id: b-rented-flood
    objective: "2.1"
    type: choice
    prompt: A town's website is knocked offline three times by a 200 Gbps flood from thousands of addresses worldwide. Each flood lasts exactly five minutes, the length of the free trial at an attack-for-hire site. The method never varies, and the attacks end once the ISP applies a basic filter. No claim or demand is made. Which threat actor is most likely?
    answer: Unskilled attacker
    explanation: The size of an attack says little about the attacker, because powerful tools can be rented. Reliance on someone else's tool with no understanding of it defines the unskilled attacker.
    wrong:
      - option: Organized crime
        note: Criminals may run the service, but the person who chose the target sought no profit.
      - option: Hacktivist
        note: A protest would have come with a statement of its cause.
      - option: Nation-state
        note: A state would not depend on a free trial or give up at the first filter.
    source: RFC 4949, "script kiddy"

  - id: b-sign-of-deep-pockets
    objective: "2.1"
    type: choice
    prompt: After an intrusion, executives ask whether they are facing a well-funded, highly capable adversary or an ordinary one. Which finding would most strongly indicate the former?
    answer: The entry chained three previously unknown flaws
    explanation: Judge resources by what is expensive to obtain. Working zero-day exploits take rare skill or a great deal of money, whereas volume and foreign addresses cost almost nothing.
    wrong:
      - option: The connections came from addresses in six countries
        note: Anyone can relay traffic through other countries for a few dollars.
      - option: The intruders tried two million passwords in a day
        note: Free tools do that, and the noise suggests little skill.
      - option: The intruders were active only during the night
        note: Working hours may hint at a time zone and say nothing about resources.

  - id: b-fake-invoices-quote-thread
    objective: "2.2"
    type: choice
    prompt: Five unrelated customers of a wholesaler receive false payment instructions from a look-alike domain. Each message quotes, word for word, a private email exchange that the customer had that week with the same sales representative. What should the wholesaler investigate first?
    answer: Sign-ins and forwarding rules on the representative's mailbox
    explanation: This is business email compromise, in which the attacker reads real correspondence in order to time and word the fraud. The one mailbox common to every conversation is the likely source.
    wrong:
      - option: The SPF and DMARC records that protect its own domain
        note: Those records have no effect on mail sent from a different domain.
      - option: Malware on the computers of each of the five customers
        note: Five separate breaches are far less likely than one at the point that they share.
      - option: Staff details that are published on its own website
        note: Public information could not supply the text of private messages.
    source: MITRE ATT&CK T1114.003

  - id: b-picture-runs-script
    objective: "2.2"
    type: choice
    prompt: A mail gateway blocks executables, archives and documents with macros but lets all pictures through. A user opens the attached picture shown, and her fully patched browser displays a fake sign-in page. Which gateway change best addresses this vector?
    exhibit: |
      Name: voicemail.svg    Type: image/svg+xml

      <svg width="1" height="1">
        <script>
          location = atob("aHR0cHM6Ly9...")
        </script>
      </svg>
    answer: Treat vector images as active content
    explanation: An SVG image is an XML document and may legitimately contain scripts, which run when the file is opened directly in a browser. A gateway should block or sanitize it as it would an attached web page.
    wrong:
      - option: Scan pictures for steganography
        note: Nothing is hidden in pixels, since the code is ordinary markup that the browser runs.
      - option: Strip camera metadata from all pictures
        note: The script is part of the document's body and would survive.
      - option: Decode QR codes and check their links
        note: The picture shows no code for anyone to scan.
    source: MITRE ATT&CK T1027.017

  - id: b-display-screens-hijacked
    objective: "2.2"
    type: choice
    prompt: A contractor installs 40 advertising screens with current firmware. He sets a unique password on each one's web console, which is the only interface that he ever uses. A day later, all of them show a stranger's video, and each has a log like this one. What was the most likely way in?
    exhibit: |
      02:14 203.0.113.9 tcp/443 user=admin   failed
      02:14 203.0.113.9 tcp/23  user=support accepted
      02:14 playlist replaced
    answer: Default credentials on an open service port
    explanation: Devices often ship with more than one way in. A first-try success on all 40 screens, over a Telnet service that nobody configured, points to a factory account that the console's password change did not touch.
    wrong:
      - option: Brute force against the web console's password
        note: The console saw one failed attempt and no success.
      - option: A password captured from cleartext traffic
        note: The contractor never used Telnet, so no password had crossed it to be captured.
      - option: An exploit for a flaw in unsupported firmware
        note: The firmware was current, and the intruder signed in normally.
    source: MITRE ATT&CK T1078.001

  - id: b-drivers-get-texts
    objective: "2.2"
    type: choice
    prompt: Delivery drivers get a short written notice from a five-digit number on their own phones, telling them to call about a missed shift. It contains no link. The person who answers talks them into reading out their passwords. Which techniques were used, in order?
    answer: Smishing, then vishing
    explanation: Phishing is named for its channel, and one attack can use several. A text that leads to a call bypasses the company's mail and web filters, and victims are less wary of a call that they placed themselves.
    wrong:
      - option: Vishing, then smishing
        note: That reverses the channels, since the text came before the conversation.
      - option: Smishing, then pharming
        note: Pharming redirects a browser to a false site, and the drivers visited none.
      - option: Vishing, then whaling
        note: The first contact was written, and drivers are not senior executives.
    source: MITRE ATT&CK T1566.004

  - id: b-slow-response-probe
    objective: "2.3"
    type: choice
    prompt: A store's product page returns the same content and no errors for all of these requests, shown decoded. What does the log most likely reveal?
    exhibit: |
      REQUEST                        STATUS  TIME
      /item?id=41                    200     0.04 s
      /item?id=41 AND SLEEP(5)=0     200     5.05 s
      /item?id=41                    200     0.04 s
      /item?id=41 AND SLEEP(10)=0    200    10.04 s
    answer: The page is vulnerable to SQL injection
    explanation: The response slows by exactly the number of seconds requested, so the database is executing text from the URL. An attacker can extract data through such delays even when the page shows nothing, and parameterized queries are the fix.
    wrong:
      - option: The page is safely rejecting the added input
        note: Rejected input could not control how long the response takes.
      - option: The page is vulnerable to reflected XSS
        note: Nothing is echoed to the browser, and the delay arises on the server.
      - option: The page has a TOC/TOU race condition
        note: The requests come one at a time, and none competes with another.
    source: OWASP Top 10:2021, A03

  - id: b-management-controller-flaw
    objective: "2.3"
    type: choice
    prompt: A tester takes over a supported, two-year-old server through a known flaw in its remote management controller, which answers even when the server is shut down. The OS and all applications are fully patched. What has the patching program most likely overlooked?
    answer: Firmware
    explanation: Management controllers, network cards and drives run their own code beneath the operating system. OS updates often leave that firmware untouched, so it needs its own place in the patch schedule.
    wrong:
      - option: Device drivers
        note: Drivers load with the OS and cannot answer while it is shut down.
      - option: The hypervisor
        note: A hypervisor also stops running when the server is powered off.
      - option: End-of-life hardware
        note: The server is still supported, so fixes are available.
    source: MITRE ATT&CK T1542.002

  - id: b-leftover-gpu-memory
    objective: "2.3"
    type: choice
    prompt: A researcher rents a cloud GPU by the hour. Before loading anything, she reads the memory that has been allocated to her and finds pieces of the previous customer's documents. She never leaves her own VM. Which provider action would fix the vulnerability?
    answer: Clearing memory before it is reassigned
    explanation: This is a resource reuse vulnerability. Memory and storage pass from one tenant to the next, and whatever is not erased in between goes with them.
    wrong:
      - option: Patching the hypervisor against VM escape
        note: She crossed no boundary and read only what she had been given.
      - option: Encrypting each customer's storage volumes
        note: The fragments were in working memory, where data is held decrypted.
      - option: Placing each customer in a separate VPC
        note: The data did not reach her over a network.
    source: NIST SP 800-53 Rev. 5, SC-4

  - id: b-beta-app-from-link
    objective: "2.3"
    type: choice
    prompt: Spyware is found on a company phone, and MDM returns this report. Which policy change would most directly have prevented the infection?
    exhibit: |
      OS version       current
      OS integrity     verified, boot loader locked
      Storage          encrypted
      APP              INSTALLED FROM
      Mail             company catalog
      Maps             official store
      Chat Pro Beta    browser download
    answer: Block sideloading of apps
    explanation: Sideloading installs an app from outside an approved store and so skips the store's review. It needs no jailbreak, which means that it has to be restricted separately.
    wrong:
      - option: Block jailbroken devices
        note: The integrity check shows that the OS has not been modified.
      - option: Require prompt OS updates
        note: The phone is already on the current version.
      - option: Require a longer passcode
        note: A passcode keeps strangers out and does not stop the owner from installing something.
    source: NIST SP 800-124 Rev. 2, section 4.2.2

  - id: b-second-access-point
    objective: "2.4"
    type: choice
    prompt: Visitors and staff in a company's lobby report being asked to type their network password into a web page. The company owns two access points, whose addresses end in 10 and 11, and its switches show no unknown devices. Given this scan, which attack is most likely?
    exhibit: |
      SSID      ADDRESS ENDS  SECURITY         SIGNAL
      Corp-WiFi :4c:10        WPA3-Enterprise  -61 dBm
      Corp-WiFi :4c:11        WPA3-Enterprise  -70 dBm
      Corp-WiFi :e7:93        Open             -34 dBm
    answer: Evil twin
    explanation: A third radio is using the company's network name, with no security and the strongest signal. An evil twin needs no link to the company's LAN, only victims who join it.
    wrong:
      - option: Radio jamming
        note: Jamming prevents connections and presents no web page.
      - option: ARP poisoning
        note: That happens inside a network and would not add a transmitter to the scan.
      - option: Bluesnarfing
        note: That steals data over Bluetooth and has no SSID.
    source: MITRE ATT&CK T1557.004

  - id: b-router-dns-changed
    objective: "2.4"
    type: choice
    prompt: While signed in to a router's administration page, a technician reads a forum in another tab. The router's DNS setting changes at that moment, through a request from her own browser. The forum page contains the markup shown. Which attack is this?
    exhibit: |
      <img width="0" height="0"
       src="https://router.example/set?dns=192.0.2.5">
    answer: Cross-site request forgery
    explanation: The browser fetched the supposed image and attached her router session to the request, so the router obeyed. An unpredictable token, required with every change, would have exposed the request as forged.
    wrong:
      - option: Server-side request forgery
        note: The request was sent by the technician's browser and not by a server.
      - option: Cross-site scripting
        note: No script ran, in the router's pages or anywhere else.
      - option: DNS cache poisoning
        note: A setting was changed through the router's own interface, with no forged DNS answer.
    source: OWASP Cross-Site Request Forgery Prevention Cheat Sheet, "Introduction"

  - id: b-cache-server-abused
    objective: "2.4"
    type: choice
    prompt: A company's outbound link is saturated. Its caching server, which has no malware and is reachable over UDP, receives a stream of 60-byte requests that all bear one game company's address and answers each with 500 KB. The game company says that it sent none of them. What is happening?
    answer: The server is being used to amplify a DDoS attack
    explanation: The attacker forges the victim's address on small requests, and the server reflects far larger replies at the victim. UDP services that need not be public should be closed to the internet.
    wrong:
      - option: The server has been enrolled as a bot in a botnet
        note: A bot runs an attacker's code, and this server is only answering requests.
      - option: The server is the intended target of a SYN flood
        note: A SYN flood leaves TCP connections half open, and these are UDP requests that get answers.
      - option: The server's data is leaving through a DNS tunnel
        note: A tunnel delivers data to the attacker, while these replies go to a bystander who never asked.
    source: MITRE ATT&CK T1498.002

  - id: b-wipe-after-departure
    objective: "2.4"
    type: choice
    prompt: Exactly 90 days after a developer's account is deleted, a billing server erases its own tables. Nobody was signed in, the server made no outside connections, and no other host is affected. The commands came from a maintenance script that had run harmlessly every night for a year. Which control would most likely have prevented this?
    answer: Peer review of each script change
    explanation: This is a logic bomb, code planted in a legitimate program that stays inert until a condition is met. It is written for one victim and needs no further access, so the best chance to stop it is when it is added.
    wrong:
      - option: Faster removal of departed users' access
        note: The code was planted while he was employed and ran without his account.
      - option: Signature-based antivirus
        note: A few custom lines of ordinary database commands match no known malware.
      - option: Egress filtering at the firewall
        note: The trigger was local, so there was no command channel to block.
    source: NIST CSRC Glossary, "logic bomb" (CNSSI 4009-2015)

  - id: b-starttls-removed
    objective: "2.4"
    type: select
    prompt: Mail to a partner has always been encrypted in transit, but this week it is being sent in plaintext. Neither server's configuration has changed. Captures show that the partner's greeting offers STARTTLS when it leaves the partner, and that the offer is missing when it arrives. Which terms describe this attack? Choose two.
    options:
      - text: On-path
        correct: true
        note: Someone between the two servers is altering the traffic as it passes.
      - text: Downgrade
        correct: true
        note: Removing the offer makes the sender fall back to a weaker mode.
      - text: Replay
        note: Nothing recorded earlier is being sent again.
      - text: Collision
        note: No hash or signature has been forged.
      - text: Amplification
        note: The volume of traffic has not grown.
    explanation: The attacker does not break the encryption but keeps it from being negotiated, which requires a position on the path. Configuring the sender to require TLS for that partner turns the silent fallback into a visible failure.
    source: NIST SP 800-177 Rev. 1, section 5.2.3

  - id: b-idle-cluster-busy
    objective: "2.4"
    type: choice
    prompt: A design studio's rendering workstations run hot all weekend with no jobs queued. Each keeps one low-volume connection open to an outside host, and the load drops whenever someone moves the mouse. No files have been changed or read in bulk. What is most likely running?
    answer: A cryptocurrency miner
    explanation: Heavy computation with little disk or network activity is the pattern of cryptojacking. Miners often pause when a user is present, so resource consumption outside working hours is the indicator to watch.
    wrong:
      - option: A ransomware encryptor
        note: Encrypting would have read and rewritten the files.
      - option: A DDoS bot
        note: Flooding a target would show as heavy outbound traffic.
      - option: A keylogger
        note: Recording keystrokes takes almost no processing, least of all on a weekend.
    source: MITRE ATT&CK T1496.001

  - id: b-one-app-needs-admin
    objective: "2.5"
    type: choice
    prompt: All 80 estimators are local administrators, because their quoting program fails otherwise. An analyst finds that the program's only special need is to write to one folder of its own. What is the best way to reduce the risk?
    answer: Make them standard users with write permission on that folder
    explanation: Least privilege means finding the specific permission that a task requires and granting only that. Administrator rights are often a shortcut around one file or registry permission.
    wrong:
      - option: Give each one a second administrator account for the program
        note: Every estimator would still hold full control of the PC.
      - option: Set the program to launch with administrator rights
        note: Any flaw or file dialog in the program would then offer full privileges.
      - option: Keep their rights and alert on each software installation
        note: Monitoring reports misuse of privileges that did not need to exist.
    source: NIST SP 800-53 Rev. 5, AC-6

  - id: b-legacy-name-protocol
    objective: "2.5"
    type: choice
    prompt: A tester on an office LAN collects password hashes by answering the NetBIOS name broadcasts that PCs send when someone mistypes a server name. The PCs are fully patched, and every business application uses DNS. What is the best mitigation?
    answer: Turn off that name service on the PCs
    explanation: The protocol is working as designed, so there is nothing to patch. When nothing depends on a legacy protocol, turning it off removes the whole avenue of attack.
    wrong:
      - option: Block its ports at the perimeter firewall
        note: The broadcasts and the replies stay within the LAN.
      - option: Sign the internal zone with DNSSEC
        note: The false answers do not come through DNS.
      - option: Turn on dynamic ARP inspection
        note: The tester answers name queries from her own address and forges no ARP message.
    source: MITRE ATT&CK T1557.001

  - id: b-serverless-four-advisories
    objective: "3.1"
    type: choice
    prompt: A team has moved its public form-processing service from virtual machines to serverless functions. A PDF library packaged with the functions has a flaw and no fix yet, and four advisories each suggest a different stopgap. Which one can the team still apply?
    answer: Refuse suspect uploads at the API gateway
    explanation: Serverless computing hands the hosts and their operating system to the provider, so host-based controls are no longer available. The customer still controls its code, its permissions and what is allowed to reach the functions.
    wrong:
      - option: Block the exploit with a HIPS agent
        note: There is no host on which the team could install an agent.
      - option: Confine the process with an SELinux policy
        note: Kernel policy belongs to whoever administers the OS, which is now the provider.
      - option: Drop its traffic with a host-based firewall
        note: The team had that control on its virtual machines and gave it up in the move.

  - id: b-protect-root-ca-host
    objective: "3.1"
    type: choice
    prompt: A company's root CA is used twice a year, by two officers who are present in person. The architect requires that no firewall mistake or stolen remote credential could ever expose it. Which design meets the requirement?
    answer: An air-gapped host
    explanation: Physical isolation removes the network path altogether, so no setting or credential can reopen it. Its inconvenience matters little for a system that is used so rarely.
    wrong:
      - option: A dedicated VLAN
        note: Logical separation rests on configuration, which can be gotten wrong.
      - option: A private cloud subnet
        note: Stolen credentials for the cloud console could open it up.
      - option: A host behind a jump server
        note: The jump server is itself a remote path to it.
    source: RFC 4949, "air gap"

  - id: b-stores-stop-with-link
    objective: "3.1"
    type: choice
    prompt: A grocery chain's registers depend on a system at headquarters for every sale. That system has never failed, but rural stores stop selling whenever their one network link does, and no second carrier or wireless service reaches them. Which design would keep those stores selling?
    answer: Decentralized processing
    explanation: A centralized service is only as available as the path to it. Letting each store work alone and synchronize later removes that dependence, at the price of many more systems to patch and physically protect.
    wrong:
      - option: High availability clustering
        note: A second node at headquarters would be behind the same failed link.
      - option: Serverless computing
        note: Functions run in a provider's cloud, which a disconnected store cannot reach either.
      - option: An SD-WAN overlay
        note: It steers traffic among several links, and these stores have only one.

  - id: b-split-the-monolith
    objective: "3.1"
    type: choice
    prompt: A retailer has divided its application into the microservices shown. An attacker then uses SQL injection in the review service to read the payment service's card table. Which change would best have limited the damage?
    exhibit: |
      Service   Container  Database  Database
                           link      login
      catalog   non-root   TLS       shop_app
      reviews   non-root   TLS       shop_app
      payments  non-root   TLS       shop_app
    answer: Separate database credentials for each service
    explanation: Microservices contain a breach only when their access is divided along with their code. These three share one database login, so a flaw in any of them reaches the data of all.
    wrong:
      - option: A virtual machine in place of each container
        note: The attacker never left the container, so stronger host isolation changes nothing.
      - option: Mutual TLS on each link between containers
        note: The query went straight to the database and not through the payment service.
      - option: Transparent encryption of each database table
        note: The engine would decrypt the card table for any login that may query it.
    source: OWASP SQL Injection Prevention Cheat Sheet, "Least Privilege"

  - id: b-virtual-patch-for-portal
    objective: "3.2"
    type: choice
    prompt: A purchased customer portal has an injection flaw in one form field, and its vendor needs six weeks to fix it. The portal is served over HTTPS and must stay open to the public. Which control best reduces the risk in the meantime?
    answer: A WAF that terminates TLS in front of the portal
    explanation: To stop an attack on a web application, a control has to read the request and sit in its path. A WAF does both and can apply a rule to the one vulnerable field until the code is fixed.
    wrong:
      - option: An inline IPS that sees only the encrypted traffic
        note: It cannot match an attack that it cannot read.
      - option: A Layer 4 firewall that allows only TCP 443
        note: The attack arrives on that very port.
      - option: An IDS that receives a decrypted copy of the traffic
        note: It would see the attack and could only report it.
    source: NIST SP 800-41 Rev. 1, section 2.1.9

  - id: b-all-ports-reject-at-midnight
    objective: "3.2"
    type: choice
    prompt: At midnight, laptops at every site stop passing 802.1X on both wired and wireless networks. No configuration has changed, and the laptops' certificates were issued on many different dates. The authentication server logs this for each attempt. What is the most likely cause?
    exhibit: |
      00:00:07 Access-Request from switch-14 accepted
               for processing
      00:00:07 EAP-TLS: sent server hello, certificate
      00:00:07 EAP-TLS: client sent fatal alert
      00:00:07 Access-Reject
    answer: The RADIUS server's certificate has expired
    explanation: EAP-TLS authenticates both sides, and the server goes first. Clients that break off right after receiving its certificate are refusing to trust it, and a failure everywhere at once points to its expiry.
    wrong:
      - option: The laptops' own certificates have expired
        note: They would not all end on one night, and the exchange stops before a laptop presents one.
      - option: The switches have the wrong shared secret
        note: The server would discard their requests without starting EAP.
      - option: A firewall is blocking the RADIUS port
        note: Requests and replies are plainly getting through.

  - id: b-place-upload-server
    objective: "3.2"
    type: choice
    prompt: A company is adding an SFTP server to which customers will upload files from the internet. An internal system will process the files. If the server is compromised, it must be unable to open connections to the internal network. Which design is best?
    answer: Put it in a screened subnet and have the internal system pull the files
    explanation: Internet-facing servers belong in a zone of their own, and connections should start from the more trusted side. The firewall can then deny everything that the exposed server initiates.
    wrong:
      - option: Put it in a screened subnet and let it push files to an internal share
        note: Pushing needs a rule that lets the exposed server connect inward.
      - option: Put it on the LAN and forward only TCP 22 to it from outside
        note: An intruder on the server would already be inside.
      - option: Give it one interface on the internet and another on the LAN
        note: It would form a bridge around the firewall.
    source: NIST SP 800-41 Rev. 1, section 3.1

  - id: b-loyalty-analytics-scope
    objective: "3.3"
    type: choice
    prompt: A retailer's returns, loyalty and reporting systems each store card numbers, only so that they can recognize the same card again. Their fields accept just 16 digits. The retailer wants those systems to hold nothing that could be mathematically turned back into a card number. Which method is best?
    answer: Tokenization
    explanation: A random token can have the same format as a card number and stand for it consistently, yet it is related to the number only by an entry in a guarded vault. A breach of a system that holds just tokens exposes no card numbers.
    wrong:
      - option: Format-preserving encryption
        note: It fits the fields, but anyone with the key can compute the original.
      - option: Masking all but four digits
        note: Many cards share their last four digits, so they could not be told apart.
      - option: Base64 encoding
        note: Encoding can be reversed by anyone, without a key.

  - id: b-protect-process-indefinitely
    objective: "3.3"
    type: choice
    prompt: A glassmaker is deciding which of its intellectual property needs the strictest access controls. Which item would lose its legal protection if the company accidentally published it?
    answer: An unregistered cooling process
    explanation: A process that is neither patented nor public is a trade secret, protected only while it stays secret and its owner takes reasonable steps to keep it so. Patents, copyrights and trademarks all survive publication.
    wrong:
      - option: A patented furnace design
        note: The design was already published as the price of the patent.
      - option: An unregistered catalog photo
        note: Copyright arises without registration and continues after a work is made public.
      - option: A trademarked bottle shape
        note: A mark is protected through public use, so being seen does it no harm.

  - id: b-drawings-opened-abroad
    objective: "3.3"
    type: choice
    prompt: A contract says that certain drawings may be viewed only from within the country, so their portal refuses foreign IP addresses. An audit finds that an engineer opened them overseas on his managed tablet. The portal logged the address of the company's own remote access gateway. Which change best closes the gap?
    answer: Geofence on the position that the device reports
    explanation: An IP address locates the last hop, so a VPN makes a traveler appear to be at the office. A geographic restriction is stronger when it uses the managed device's own location.
    wrong:
      - option: Refresh the portal's IP geolocation data every day
        note: The gateway's address really is domestic, so fresher data would give the same result.
      - option: Require a full-tunnel VPN for all remote work
        note: The tunnel is what hid his location from the portal.
      - option: Keep every stored copy in a domestic data center
        note: Residency governs where data is kept and not where it is viewed.
    source: OWASP Multifactor Authentication Cheat Sheet, "Geofencing"

  - id: b-files-after-download
    objective: "3.3"
    type: choice
    prompt: A firm shares acquisition papers with outside advisers, who must be able to download them to their own computers. When the deal ends, the firm wants the downloaded copies to stop opening. Which method can achieve this?
    answer: Rights management that checks permission at each opening
    explanation: Rights management encrypts the document itself and releases the key only after checking the reader's current permission. The restriction travels with every copy and can be withdrawn later.
    wrong:
      - option: Download links that expire on the day that the deal ends
        note: An expired link prevents new downloads and leaves earlier ones readable.
      - option: Encrypted archives with a password that is sent separately
        note: An adviser who knows the password knows it forever.
      - option: Folder permissions that are removed when the deal ends
        note: A folder's permissions do not follow a file that has been copied out of it.

  - id: b-single-writer-database
    objective: "3.4"
    type: choice
    prompt: An order database allows only one server to write to it at a time. The business wants service to resume automatically within a minute if that server fails. Which design is most suitable?
    answer: An active-passive cluster
    explanation: Load balancing suits interchangeable servers that can all work at the same time. A cluster coordinates its nodes, so a standby can detect the failure and take over a role that only one may hold.
    wrong:
      - option: Round-robin load balancing
        note: Spreading requests would have several servers writing at once.
      - option: A RAID array in the server
        note: That survives a failed disk and not a failed server.
      - option: A warm recovery site
        note: Bringing one into service takes people and hours.
    source: NIST CSRC Glossary, "failover" (SP 800-53 Rev. 5)

  - id: b-backups-survive-admin-theft
    objective: "3.4"
    type: select
    prompt: A company backs up every night to a disk array in its only server room, using a domain administrator account. It wants to be able to recover both from a fire and from ransomware that has gained that account. Which changes are most important? Choose two.
    options:
      - text: Keep a copy at a distant location
        correct: true
        note: A fire in the server room would otherwise take the backups with the originals.
      - text: Make a copy immutable for a set period
        correct: true
        note: Storage that refuses changes, even from administrators, cannot be encrypted or erased.
      - text: Encrypt the backups with AES-256
        note: Encrypted files can still be deleted, burned or encrypted again.
      - text: Run the backup job every four hours
        note: More frequent copies in the same place are lost in the same event.
      - text: Mirror the array to a second one in the rack
        note: The mirror shares the room and repeats every malicious write.
    explanation: A backup helps only if it does not share the fate of the original. Distance protects against physical disasters, and immutable or offline storage protects against an attacker with full rights.
    source: NIST CSF 2.0, PR.DS-11

  - id: b-second-cloud-unreachable
    objective: "3.4"
    type: choice
    prompt: A retailer runs full copies of its store at two cloud providers. During a total outage at the first, the copy at the second stays healthy, has current data and works when engineers browse to its IP address. Customers cannot reach it by name. What should the retailer change?
    answer: Host its DNS with more than one provider
    explanation: A multi-cloud design is only as resilient as the services that both copies share. Name resolution, sign-in and deployment tools are often left with a single provider, which a failover test would reveal.
    wrong:
      - option: Replicate its database more frequently
        note: The surviving copy already had current data.
      - option: Reserve more capacity at the second provider
        note: That copy was healthy and was receiving no customers.
      - option: Add another region at the first provider
        note: The outage covered the whole of that provider.
    source: NIST SP 800-53 Rev. 5, SC-22

  - id: b-cheapest-site-for-rto
    objective: "3.4"
    type: choice
    prompt: An insurer must resume claims processing within three days of losing its data center. New servers take five weeks to arrive, and restoring from backup onto ready hardware takes one day. Which option meets the requirement at the lowest cost?
    answer: A warm site
    explanation: Choose the least costly site that still meets the RTO. A warm site has equipment and connectivity waiting, and needs only current data and some setup.
    wrong:
      - option: A cold site
        note: With no servers in place, recovery would wait five weeks for delivery.
      - option: A hot site
        note: It would meet the target, at the price of readiness within hours that is not needed.
      - option: A mirrored site
        note: Running a full live duplicate is the most expensive choice of all.
    source: NIST SP 800-34 Rev. 1, section 3.4.3

  - id: b-benchmark-breaks-app
    objective: "4.1"
    type: choice
    prompt: While piloting a new baseline for 400 servers, a team finds that one of its 240 settings stops a laboratory application from working on three of them. The vendor has no fix. What should the team ask to have approved?
    answer: Waiving that setting on those three servers
    explanation: A baseline is tailored by making exceptions as narrow as possible and documenting them. Compliance scans can then tell an accepted difference from drift.
    wrong:
      - option: Dropping that setting from the new baseline
        note: Hundreds of servers would lose a protection for the sake of three.
      - option: Keeping those servers on the previous baseline
        note: They would miss every other improvement in the new one.
      - option: Applying the baseline there in audit-only mode
        note: The other 239 settings would be reported on but no longer enforced.
    source: NIST SP 800-53 Rev. 5, CM-6

  - id: b-only-reviewed-scripts
    objective: "4.1"
    type: choice
    prompt: Administrators pass PowerShell scripts around by email and shared folders. The security team wants servers to run a script only if it came from the release team and has not been edited since. Which technique provides this?
    answer: Code signing
    explanation: A code signature identifies the publisher and fails if a single character changes. Servers can be set to refuse any script that lacks a valid signature from a trusted certificate.
    wrong:
      - option: Static code analysis
        note: That finds flaws in a script and cannot tell a server who released it.
      - option: Sandboxing
        note: A sandbox confines whatever runs, regardless of its origin.
      - option: Input validation
        note: That checks the data that a script receives and not the script itself.
    source: NIST SP 800-53 Rev. 5, CM-14

  - id: b-cameras-without-updates
    objective: "4.2"
    type: choice
    prompt: A company had to scrap its network cameras because they could not be updated. Their replacements must accept new firmware, but the security team worries that someone with a stolen administrator password could load a modified version. Which purchase requirement addresses that?
    answer: Each camera must verify the maker's signature on an image
    explanation: Some safeguards cannot be added to a device later, so they have to be required at acquisition. A camera that checks a signature refuses altered firmware, whoever uploads it.
    wrong:
      - option: The maker must publish a SHA-256 digest of each image
        note: A digest helps an honest administrator to check a file, and an intruder would skip the check.
      - option: Each camera must accept new images only over HTTPS
        note: Encryption would deliver the intruder's image intact.
      - option: The maker must supply a bill of materials for each image
        note: A list of the genuine components does not keep a different image from being installed.
    source: NIST SP 800-53 Rev. 5, SI-7(15)

  - id: b-degaussed-ssds
    objective: "4.2"
    type: choice
    prompt: A company's drives must be unrecoverable before they leave for recycling. An analyst reviews this disposal record while the drives are still on site. Which drive needs further treatment?
    exhibit: |
      DRIVE  TYPE           ENCRYPTED   METHOD
      1041   magnetic HDD   no          degaussed
      1042   SSD            no          degaussed
      1043   SSD            from new    key destroyed
      1044   magnetic HDD   no          shredded
    answer: Drive 1042
    explanation: Flash memory stores data as electric charge, so a magnetic field leaves it intact. An SSD needs its built-in sanitize command, a cryptographic erase or physical destruction.
    wrong:
      - option: Drive 1041
        note: A suitable degausser erases magnetic platters.
      - option: Drive 1043
        note: Everything ever written to it was encrypted, so destroying the key sanitizes it.
      - option: Drive 1044
        note: Shredding destroys the platters, whether or not they were encrypted.
    source: NIST SP 800-88 Rev. 1, section 2.3

  - id: b-banner-says-vulnerable
    objective: "4.3"
    type: choice
    prompt: An uncredentialed scan reports a critical flaw on 60 Linux servers, judging by the version in a service's banner. The administrator replies that the distribution fixes such flaws without changing that version number. What should the analyst do next?
    answer: Check the installed package against the vendor's advisory
    explanation: A finding should be confirmed before it is either fixed or dismissed. Banner checks often misjudge backported patches, and the package's real revision settles the matter.
    wrong:
      - option: Mark the findings as false positives and close them
        note: The explanation is plausible, but nobody has confirmed that the fix is on these servers.
      - option: Remove the version from the banner and scan again
        note: The finding would disappear whether or not the flaw was there.
      - option: Raise an emergency change to rebuild the service
        note: That risks an outage on 60 servers for a flaw that may not exist.
    source: NIST SP 800-115, section 7.3

  - id: b-which-apps-use-library
    objective: "4.3"
    type: choice
    prompt: When a critical flaw was announced in an open-source compression library, a company needed nine days to learn which of its 70 in-house applications included it, often indirectly. What would best shorten that time?
    answer: Package monitoring across all builds
    explanation: Package monitoring keeps a bill of materials for each application, including indirect dependencies, and compares it with new advisories. The question then takes a single query to answer.
    wrong:
      - option: Static analysis of the company's own code
        note: The flaw is in a dependency, which the company's source may never mention.
      - option: Dynamic analysis of each release
        note: Probing a running application does not list the components inside it.
      - option: A subscription to a commercial threat feed
        note: The company heard of the flaw promptly and lacked only knowledge of its own software.
    source: OWASP Top 10:2025, A03

  - id: b-researcher-had-no-contact
    objective: "4.3"
    type: choice
    prompt: A researcher tried for two months to tell a company about a flaw, reached only the sales desk, and finally posted it publicly. The company wants future finders to come to it first but has no money for rewards or services. What should it set up?
    answer: A responsible disclosure program
    explanation: A disclosure program publishes a contact, the rules for testing and a promise not to pursue those who follow them. A bug bounty adds payment on top of that foundation.
    wrong:
      - option: A public bug bounty program
        note: A bounty depends on the payments that the company cannot make.
      - option: A recurring penetration test
        note: Hired testers cost money and give outsiders no way to report.
      - option: An information-sharing membership
        note: That exchanges threat data with peers and is no channel for independent finders.
    source: NIST SP 800-53 Rev. 5, RA-5(11)

  - id: b-rule-misses-one-source
    objective: "4.4"
    type: choice
    prompt: A SIEM rule should alert when one address fails to sign in to three different systems within a minute. It stayed silent for these events, although all three were received on time. What most likely needs attention?
    exhibit: |
      10:15:02Z vpn  src_ip=203.0.113.9 result=fail
      10:15:19Z mail client=203.0.113.9 status=DENIED
      10:15:41Z wiki remote=203.0.113.9 code=401
    answer: Log normalization
    explanation: Each source has its own name for the address and its own way of saying that a sign-in failed. A SIEM can correlate events only after parsing them into common fields and values.
    wrong:
      - option: Time synchronization
        note: The timestamps share one zone and fall within 40 seconds.
      - option: Log forwarding
        note: All three systems delivered their events.
      - option: Archive retention
        note: The rule looks back only a minute, so long-term storage plays no part.
    source: NIST SP 800-92, section 3.2

  - id: b-sealed-appliance-settings
    objective: "4.4"
    type: choice
    prompt: A company must check every week that the password and logging settings on 200 switches and storage appliances still match a benchmark. The devices offer SSH for management and allow no extra software. Which approach fits?
    answer: Agentless scans that sign in to each device
    explanation: Agentless tools use a device's own management interface to read its settings, which suits equipment that cannot run an agent. The scanner's credentials then need careful protection.
    wrong:
      - option: A compliance agent deployed to each device
        note: An agent is software, which these devices do not accept.
      - option: Uncredentialed scans of each device's ports
        note: Password and logging settings cannot be seen from outside.
      - option: Analysis of the NetFlow records from each device
        note: Flow records describe traffic and not configuration.

  - id: b-rule-direction-reversed
    objective: "4.5"
    type: choice
    prompt: The application server at 192.0.2.20 must query the directory server at 198.51.100.5 over LDAPS, but its connections time out. The stateful firewall between them applies the first matching rule. Which change fixes this with the least access?
    exhibit: |
      NO  SOURCE        DESTINATION   PORT     ACTION
      1   192.0.2.20    198.51.100.5  TCP 389  deny
      2   198.51.100.5  192.0.2.20    TCP 636  allow
      3   192.0.2.0/24  198.51.100.5  UDP 53   allow
      4   any           any           any      deny
    answer: Swap the source and destination in rule 2
    explanation: A stateful rule is written from the side that opens the connection to the side that listens, and replies are allowed automatically. Rule 2 has the right port and the wrong direction.
    wrong:
      - option: Change the action in rule 1 to allow
        note: That opens the port for plain LDAP and leaves LDAPS blocked.
      - option: Move rule 2 to the top, above rule 1
        note: It would still describe connections in the wrong direction.
      - option: Add TCP 636 to the ports listed in rule 3
        note: It would work, but for the whole subnet when one server needs it.
    source: Debian netbase services list, "ldaps"

  - id: b-selinux-blocks-new-folder
    objective: "4.5"
    type: choice
    prompt: After a site's files are moved to a new directory on a Linux server, the web service cannot read them, although the owner and mode bits are correct. The audit log shows SELinux denials. What is the best fix?
    answer: Relabel the moved files as web content
    explanation: SELinux enforces mandatory access control by comparing the labels of processes and files, in addition to ordinary permissions. Correcting the label restores access and keeps the confinement.
    wrong:
      - option: Switch SELinux to permissive mode on the server
        note: The site would work, but the policy would no longer protect anything on the host.
      - option: Grant all users read access to the directory
        note: Ordinary permissions cannot override a mandatory policy.
      - option: Run the web service under the root account
        note: SELinux confines a service by its type, even when it runs as root.

  - id: b-dmarc-first-step
    objective: "4.5"
    type: choice
    prompt: A company has SPF and DKIM on its main mail system and now wants DMARC. Several departments send legitimate mail through outside services that IT has never listed, and none of that mail may be disrupted. What should the company publish first?
    answer: A policy of none with an address for reports
    explanation: A DMARC policy of none changes nothing about delivery, and the reports sent to the listed address show who is sending as the domain. Once every legitimate source passes, the policy can be tightened to quarantine and then reject.
    wrong:
      - option: A policy of reject with an address for reports
        note: The unlisted services would be discovered by having their mail refused.
      - option: A policy of quarantine with an address for reports
        note: Legitimate mail from those services would land in spam folders.
      - option: An SPF record that hard-fails every unlisted sender
        note: Receivers could then refuse exactly the mail that must keep flowing.
    source: NIST SP 800-177 Rev. 1, section 4.6.1

  - id: b-check-visitor-laptops
    objective: "4.5"
    type: choice
    prompt: Auditors and contractors bring their own laptops to a company's offices and have valid network credentials. The company wants any laptop that lacks current patches kept away from internal systems from the moment that it connects. Which solution does this?
    answer: NAC with posture assessment
    explanation: Network access control checks the health of a device as well as its user's identity before admitting it. Devices that fail can be placed on a remediation network.
    wrong:
      - option: 802.1X with password authentication
        note: Valid credentials would admit a laptop in any condition.
      - option: A nightly vulnerability scan
        note: The laptop would have had a day's access, and a scan blocks nothing.
      - option: Update settings in Group Policy
        note: Group Policy reaches only computers that are joined to the company's domain.
    source: NIST SP 800-41 Rev. 1, section 2.1.7

  - id: b-room-app-wants-mail
    objective: "4.6"
    type: choice
    prompt: A department wants a room-booking app that needs only to see when employees are free. The app connects through OAuth, and its consent screen asks to read and send mail for every user. What should the administrator require before approving it?
    answer: That it request a scope limited to calendar availability
    explanation: An OAuth token lets an application do whatever its scopes allow. Least privilege applies to applications as it does to people, since a breach of the app exposes everything that it was granted.
    wrong:
      - option: That employees complete MFA before they open the app
        note: Once issued, the app's token works without any further challenge.
      - option: That it sign employees in through SAML at the IdP
        note: How users authenticate has no effect on what the app is authorized to do.
      - option: That its access tokens expire and renew every hour
        note: Each renewed token would open the same mailboxes.
    source: MITRE ATT&CK T1528

  - id: b-access-from-old-jobs
    objective: "4.6"
    type: select
    prompt: An audit finds that many long-serving employees can still use systems from their previous departments. Accounts are created correctly and are disabled promptly when people leave. Which measures best address the finding? Choose two.
    options:
      - text: Have managers attest to their staff's access periodically
        correct: true
        note: Regular review finds rights that are no longer needed, including those already accumulated.
      - text: Replace a person's roles whenever HR records a transfer
        correct: true
        note: Removing the old role with each move keeps rights from piling up.
      - text: Disable accounts that have been unused for 90 days
        note: These accounts are in daily use.
      - text: Require MFA for each department's systems
        note: The employees would pass it, since the accounts really are theirs.
      - text: Require a second approver for new access requests
        note: Each grant was appropriate when it was made, and the fault lies in never removing it.
    explanation: Privilege creep arises when joining and leaving are handled but moving is not. Tie access to the current job, and use attestation to catch what slips through.
    source: NIST SP 800-53 Rev. 5, AC-6(7)

  - id: b-number-ported-away
    objective: "4.6"
    type: choice
    prompt: One executive's account was taken over after her phone number was moved to an attacker's SIM. Another's was taken over when he typed a one-time code into a fake site. Which second factor would have stopped both attacks?
    answer: A FIDO2 security key
    explanation: A security key has no tie to a phone number, and its response is valid only for the site that requested it. There is no code for the user to give away.
    wrong:
      - option: A TOTP authenticator app
        note: It is independent of the phone number, but its codes can be typed into a fake site.
      - option: A code read out by voice call
        note: The call follows the number to the attacker's SIM.
      - option: A hardware code-generating fob
        note: Any code that a person copies can be relayed by a phishing page.
    source: OWASP Multifactor Authentication Cheat Sheet, "Universal Second Factor"

  - id: b-remote-hire-stand-in
    objective: "4.6"
    type: choice
    prompt: A company discovers that a remote engineer, hired six months ago, applied under a stolen name. He has always signed in with the password and security key that were issued to him. Which process should be strengthened?
    answer: Identity proofing
    explanation: Authentication shows only that someone holds the credentials issued at enrollment. Proofing is the earlier step that checks whether the person really is who he claims to be.
    wrong:
      - option: Multifactor authentication
        note: It correctly confirmed each time that he was the person who had been enrolled.
      - option: Access attestation
        note: A reviewer would have agreed that an engineer needs an engineer's access.
      - option: Identity federation
        note: That passes an established identity to other systems, errors included.
    source: NIST SP 800-53 Rev. 5, IA-12

  - id: b-first-task-to-automate
    objective: "4.7"
    type: choice
    prompt: A small security team has the budget to automate one task this year and wants the greatest saving of time. Each task would cost about the same to automate, where automation is possible at all. Which should it choose?
    exhibit: |
      TASK                 PER MONTH  MINUTES  STEPS
      Look up alert IPs    1,200      4        fixed
      Build audit report   1          600      fixed
      Rotate VPN keys      4          90       fixed
      Negotiate contracts  30         180      vary by
                                               case
    answer: Looking up alert addresses
    explanation: The best candidates for automation are frequent and follow fixed rules. The lookups are brief, yet they consume 80 hours a month.
    wrong:
      - option: Building the audit report
        note: It is the longest single job but takes only 10 hours a month.
      - option: Rotating the VPN keys
        note: Four rotations add up to just 6 hours a month.
      - option: Negotiating contract terms
        note: It takes the most time, but it rests on judgment that a script cannot supply.

  - id: b-copying-between-consoles
    objective: "4.7"
    type: choice
    prompt: For each confirmed phishing message, an analyst copies details from the SIEM into the mail, firewall, identity and ticketing consoles, which takes 40 minutes. All of the products have APIs. What would best reduce the reaction time?
    answer: A SOAR playbook that links the tools
    explanation: Orchestration uses APIs to carry out a sequence of actions across separate products. The analyst makes one decision, and the playbook does the rest in seconds.
    wrong:
      - option: A new correlation rule in the SIEM
        note: The time is lost after detection and not before it.
      - option: Single sign-on for the four consoles
        note: Signing in faster leaves all of the copying to be done.
      - option: A written checklist for the analysts
        note: The steps would be more consistent and just as manual.
    source: NIST SP 800-215, section 3.4.1

  - id: b-intruder-back-in-two-days
    objective: "4.8"
    type: choice
    prompt: Responders isolated a compromised server, deleted the malware, patched the flaw and returned the server to service. Two days later, the intruder signed in with a local account that he had created during the first attack. Which phase was left incomplete?
    answer: Eradication
    explanation: Eradication has to remove everything that the attacker left, including accounts, keys and scheduled tasks. Rebuilding from a trusted image is often safer than trying to find it all.
    wrong:
      - option: Containment
        note: Isolation held for as long as it was in place.
      - option: Detection
        note: The compromise was noticed and acted on.
      - option: Lessons learned
        note: A review improves future responses and is not the step that removes an intruder's access.
    source: NIST SP 800-61 Rev. 2, section 3.3.4

  - id: b-laptop-due-for-reimage
    objective: "4.8"
    type: choice
    prompt: Counsel has issued a legal hold on all records of a departed sales director, including any that he deleted. IT needs to reuse his laptop, and counsel agrees on condition that no evidence is lost. What should be done before the laptop is rebuilt?
    answer: Take a bit-stream image of the laptop and verify its hash
    explanation: A legal hold overrides routine disposal, and preservation has to reach everything that it covers. Only a sector-by-sector copy includes the unallocated space in which deleted files may survive.
    wrong:
      - option: Take a full file backup and verify that it restores
        note: A backup copies live files and skips the space where deleted ones remain.
      - option: Export his profile to write-once storage
        note: The export would be safe from tampering but would omit the rest of the drive.
      - option: Hash every file and sign the list of digests
        note: Digests can show that a file is unchanged, but they preserve none of its contents.
    source: NIST SP 800-86, section 4.2.1

  - id: b-hunt-finds-live-implant
    objective: "4.8"
    type: choice
    prompt: A threat hunter suspects that an intruder is keeping a custom implant alive through a scheduled task. No security tool has reported anything. She has exported the tasks from 900 servers that were built from one image. Which approach is most likely to find the implant?
    answer: Examine the tasks that occur on the fewest servers
    explanation: Hunting starts from the assumption that existing detections have failed, so it looks for departures from normal. On servers that should be identical, the rare entries are the ones worth reading.
    wrong:
      - option: Match the tasks' file hashes against a threat feed
        note: A feed lists files that someone has already seen, and this implant is custom.
      - option: Examine the tasks that run with the highest privileges
        note: Many built-in tasks do that on every server, so the implant would not stand out.
      - option: Compare the tasks' programs with the CVE list
        note: That catalogs flaws in legitimate products and does not identify implants.

  - id: b-what-was-typed-over-telnet
    objective: "4.9"
    type: choice
    prompt: An intruder spent ten minutes in a Telnet session with a building controller that keeps no logs. Engineers need to know exactly which commands were entered, so that they can undo them. All of these sources cover that period. Which should the analyst use?
    answer: The packet capture from that segment
    explanation: Only a packet capture keeps complete payloads. Because Telnet is unencrypted, the whole session can be reassembled and read.
    wrong:
      - option: The NetFlow records from the core router
        note: They give the session's length and size and none of its content.
      - option: The connection log on the internal firewall
        note: It shows that the session was allowed, with its addresses and ports.
      - option: The alert log on the IDS
        note: It holds only what matched a signature, and ordinary commands would not.
    source: NIST SP 800-86, section 6.2.2

  - id: b-leaked-photo-origin
    objective: "4.9"
    type: choice
    prompt: A photograph of an unreleased product has leaked. Investigators want to know when it was taken and with what model of phone, and they can obtain four copies of it. Which copy is most likely to tell them?
    answer: The file attached to the leaker's email
    explanation: Cameras write the time, the device model and often the location into a picture's metadata. Email carries a file unchanged, while most services that resize or redraw a picture discard those fields.
    wrong:
      - option: The full-size post on a social network
        note: Social networks normally strip camera metadata from the pictures that they serve.
      - option: A lossless screenshot of the original
        note: A screenshot is a new file that describes the device on which it was made.
      - option: The earliest thumbnail in a search engine
        note: A generated preview keeps the look of a picture and drops its embedded fields.

  - id: b-who-sets-appetite
    objective: "5.1"
    type: choice
    prompt: A public company's CISO and its head of sales disagree about how much cyber risk the company should be willing to bear in order to grow. No statement on the subject exists. Which body is ultimately responsible for approving one?
    answer: The board of directors
    explanation: Risk appetite is a governance decision about the whole enterprise, so it rests with the body that answers to the owners. Management then operates within it.
    wrong:
      - option: The change advisory board
        note: It approves individual changes within limits that others have set.
      - option: The internal audit function
        note: Auditors evaluate risk management and would lose their independence by directing it.
      - option: The securities regulator
        note: A regulator may require disclosure of risks but does not choose a company's appetite.
    source: NIST SP 800-221, section 3.1.2

  - id: b-subsidiaries-differ
    objective: "5.1"
    type: choice
    prompt: A regulator has criticized the uneven security of a group's nine subsidiaries, so the group is moving from decentralized to centralized governance. Which decision can still be left to each subsidiary?
    answer: Which steps its staff follow to meet a security standard
    explanation: Centralized governance puts the rules, the exceptions and the appetite for risk under one authority. Procedures can stay local, because they describe how a common requirement is met on particular systems.
    wrong:
      - option: Which of the mandatory standards apply to its systems
        note: A subsidiary that could opt out of standards would still be governing itself.
      - option: Which of its policy exceptions are to be approved
        note: Granting its own exceptions would let it undo any central rule.
      - option: Which level of residual risk is acceptable to it
        note: Nine separate appetites for risk would keep the results uneven.

  - id: b-security-found-at-launch
    objective: "5.1"
    type: choice
    prompt: Three product launches in a row have been delayed because a final penetration test found flaws of architecture, such as services that trust one another without authentication. The CISO is revising the SDLC policy. Which required activity would catch such flaws earliest?
    answer: Threat modeling
    explanation: Threat modeling examines data flows and trust boundaries while a system is still a design. Flaws of architecture are cheapest to correct then, before any code depends on them.
    wrong:
      - option: Static analysis
        note: It needs code to read, and it finds unsafe statements more readily than unsafe designs.
      - option: Fuzz testing
        note: Malformed input can be sent only to something that has been built.
      - option: Peer code review
        note: Reviewers see one change at a time, after the architecture has been chosen.
    source: OWASP Top 10:2025, A06

  - id: b-who-signs-residual-risk
    objective: "5.2"
    type: choice
    prompt: A company scores each risk as likelihood times impact. A risk to its ordering service was rated 4 for likelihood and 5 for impact. New controls have cut the likelihood to 2 and left the impact unchanged, and no more are planned. What is the lowest level that may accept the risk now?
    exhibit: |
      Residual score  May be accepted by
      1 to 8          Service manager
      9 to 14         Division head
      15 to 19        Risk committee
      20 to 25        Board
    answer: Division head
    explanation: Acceptance applies to residual risk, which is what remains once controls are in place. The inherent score was 4 × 5 = 20, and the residual score is 2 × 5 = 10.
    wrong:
      - option: Service manager
        note: Adding 2 and 5 gives 7, but the ratings are multiplied.
      - option: Risk committee
        note: Taking 2 from the old score gives 18, but the control changes a factor and not the total.
      - option: Board
        note: A score of 20 is the inherent risk, before the new controls are counted.
    source: NIST CSRC Glossary, "residual risk" (CNSSI 4009-2015)

  - id: b-least-downtime-model
    objective: "5.2"
    type: choice
    prompt: A factory will buy one of four controllers, all at the same price, and run it around the clock. Its only goal is the least total downtime over the years. Which model should it choose?
    exhibit: |
      MODEL   MTBF (HOURS)  MTTR (HOURS)
      North   40,000        20
      South   20,000         4
      East    10,000         3
      West     5,000         2
    answer: South
    explanation: Downtime depends on how often a device fails and on how long each repair takes, so compare MTTR divided by MTBF. South loses 4 hours in 20,000, or 2 in every 10,000.
    wrong:
      - option: North
        note: It fails least often, but long repairs cost 5 hours in every 10,000.
      - option: East
        note: It loses 3 hours in every 10,000.
      - option: West
        note: It is the quickest to repair, but frequent failures cost 4 hours in every 10,000.

  - id: b-rare-ruinous-loss
    objective: "5.2"
    type: choice
    prompt: A small online retailer has applied every control that is practical. A major breach is now unlikely, but its legal and notification costs would still bankrupt the company. The owners intend to keep selling online. Which strategy best fits the remaining risk?
    answer: Transfer
    explanation: Insurance suits risks that are improbable but too large to bear. It shifts the financial loss only, and the company keeps its legal duties and any damage to its name.
    wrong:
      - option: Accept
        note: A loss that would end the company is beyond what it can absorb.
      - option: Mitigate
        note: The practical controls have all been applied already.
      - option: Avoid
        note: The owners have decided to stay in the business that creates the risk.
    source: NIST SP 800-39, section 3.3

  - id: b-what-to-restore-first
    objective: "5.2"
    type: choice
    prompt: A BIA gives the figures shown. After a system is restored, its business process stays down until staff finish the catch-up work of checking and reentering data. Which system needs the shortest RTO?
    exhibit: |
      System    MTD       Catch-up  RPO
      Billing   24 hours  20 hours  4 hours
      Dispatch   8 hours   1 hour   1 hour
      Payments  12 hours   2 hours  5 minutes
      Payroll   72 hours  24 hours  24 hours
    answer: Billing
    explanation: Restoring the system and catching up must both fit inside the maximum tolerable downtime. That leaves 24 − 20 = 4 hours to restore billing, less than for any of the others.
    wrong:
      - option: Dispatch
        note: It has the shortest MTD, but quick catch-up leaves 7 hours for the restore.
      - option: Payments
        note: Its tight RPO limits data loss, and the restore may take up to 10 hours.
      - option: Payroll
        note: It has the most catch-up work, yet 48 hours remain for the restore.
    source: NIST SP 800-34 Rev. 1, section 3.2.1

  - id: b-mssp-slow-to-call
    objective: "5.3"
    type: choice
    prompt: An MSSP received a critical alert at 23:10 on a Tuesday, confirmed it at 23:20 and called the customer at 08:10 on Wednesday. It says correctly that it met the SLA shown. Which term should the customer renegotiate first?
    exhibit: |
      Triage        within 15 minutes of an alert
      Notification  within 30 service minutes
                    of triage
      Service time  weekdays, 08:00-18:00
      Credit        5% of the monthly fee
                    per missed target
    answer: The service time
    explanation: An SLA target means little without the rule for when its clock runs. Only ten service minutes passed in those nine hours, so the customer needs critical alerts to be covered around the clock.
    wrong:
      - option: The notification target
        note: Even a five-minute target would not have started counting until 08:00.
      - option: The triage target
        note: Confirmation took ten minutes and was not the source of the delay.
      - option: The credit
        note: A larger credit is owed only when a target is missed, and none was.

  - id: b-assessor-sells-the-fix
    objective: "5.3"
    type: choice
    prompt: A buyer is about to hire a consulting firm to rank three EDR products. Due diligence turns up four facts about the firm. Which one is a conflict of interest?
    answer: Its parent company is a reseller for one of the vendors
    explanation: A conflict of interest exists when an adviser stands to gain from one outcome, even indirectly and even if the advice is honest. Familiarity with the products or the industry is not such a stake.
    wrong:
      - option: It has signed an NDA with each of the three vendors
        note: Promising secrecy to all three gives it no reason to favor any one.
      - option: It ranked the same products for one of the buyer's rivals
        note: Similar work for another client gives it nothing to gain from this ranking.
      - option: Its fee will be paid in full by the buyer's IT department
        note: The fee is the same whichever product comes first.

  - id: b-too-many-vendors
    objective: "5.3"
    type: choice
    prompt: Two analysts are responsible for 600 vendors and have time for one more in-depth security assessment this quarter. None of the four vendors shown has been assessed before. Which should they choose?
    exhibit: |
      Vendor       Yearly fees  Relationship
      Ad agency     $2,400,000  receives released
                                artwork
      Tape vault      $310,000  holds encrypted third
                                copies of data;
                                no keys
      Market data     $150,000  staff read its website
      HVAC service     $30,000  site-to-site VPN
                                to the LAN
    answer: The HVAC service
    explanation: The depth of a vendor assessment should follow the access that the vendor has and the harm that it could do, and not the size of its invoices. A standing network connection makes the vendor's breach the customer's own.
    wrong:
      - option: The ad agency
        note: It is paid the most but handles only material that is already public.
      - option: The tape vault
        note: It cannot read what it stores, and the company has two other copies.
      - option: The market data firm
        note: It receives no company data and has no path into the network.
    source: NIST CSF 2.0, GV.SC-04

  - id: b-processor-adds-subcontractor
    objective: "5.4"
    type: choice
    prompt: A payroll provider processes employee data for a client in Belgium. It wants to hand pay stub printing to another Belgian firm, which its contract with the client does not mention. Under GDPR, what must the provider obtain first?
    answer: Written authorization from the client
    explanation: The client is the controller and decides who may handle the data. A processor may engage another processor only with the controller's prior written authorization, and must pass on the same obligations.
    wrong:
      - option: Consent from each of the client's employees
        note: Data subjects do not approve a controller's choice of suppliers.
      - option: Approval from the supervisory authority
        note: Regulators do not license individual subcontracts.
      - option: An adequacy decision for the printing firm
        note: Those concern transfers to countries outside the EU.
    source: GDPR, Article 28(2)

  - id: b-prove-staff-saw-policy
    objective: "5.4"
    type: choice
    prompt: A company revised its data handling policy in March. A regulator now asks for proof that each employee has accepted the revision, and for an executive's formal statement that the required controls are operating. What should the company provide?
    answer: Acknowledgments and an attestation
    explanation: An acknowledgment ties a named person to a specific version of a policy. An attestation is a formal assertion that something is true, for which the signer can be held to account.
    wrong:
      - option: Acknowledgments and an examination
        note: An examination is something that the regulator carries out and not a statement by the company.
      - option: Training records and an attestation
        note: Finishing a course does not show that anyone agreed to the new text.
      - option: Training records and an examination
        note: Neither one records a person's commitment, whether an employee's or an executive's.
    source: NIST SP 800-53 Rev. 5, PL-4

  - id: b-retention-law-and-policy
    objective: "5.4"
    type: choice
    prompt: A lender's global policy deletes identity documents two years after an account closes. It opens a branch in an EU country whose anti-money-laundering law requires them to be kept for five. What should the branch's retention schedule say?
    answer: Keep them for five years and then delete them
    explanation: Retention has a floor and a ceiling. A national law can set the minimum, and privacy law requires deletion once no legal or business need remains.
    wrong:
      - option: Delete them at two years, as the policy requires
        note: An internal policy cannot override a legal duty.
      - option: Keep them indefinitely to satisfy both rules
        note: Privacy law forbids holding personal data for longer than its purpose needs.
      - option: Keep them for five years unless erasure is requested
        note: The right to erasure does not apply to records that a law requires to be kept.
    source: GDPR, Article 5(1)(e)

  - id: b-auditor-built-the-system
    objective: "5.5"
    type: choice
    prompt: An audit committee wants an independent audit of the company's access control system, which the IT department owns. Four qualified people are available. Who is the best choice?
    answer: An internal auditor who signs in through it every day
    explanation: Independence means having no stake in the result, and an employee can have it while an outsider lacks it. That rules out anyone who designed the system, operates it or reports to its owner.
    wrong:
      - option: An audit manager who designed it in her previous job in IT
        note: She would be reviewing her own decisions.
      - option: An outside security consultant whose firm operates it
        note: Being external does not help when a finding would count against his own firm.
      - option: A security engineer from another team within IT
        note: He reports to the management whose system is being judged.
    source: NIST SP 800-53 Rev. 5, CA-2(1)

  - id: b-reports-go-unanswered
    objective: "5.6"
    type: choice
    prompt: Reports of phishing messages have piled up unanswered over a holiday. Four of them arrived at about the same time, and each says what the user did. Which report should the analyst handle first?
    answer: One user approved a linked app's permission request
    explanation: Triage reports by what the attacker has gained. Consent gives a malicious app a token that works without the user's password or MFA, and that access lasts until someone revokes it.
    wrong:
      - option: One user let the message load its remote images
        note: That tells the sender that the mailbox is active and grants no access to it.
      - option: One user replied and asked to be taken off the list
        note: A reply invites more phishing but hands over no credential.
      - option: One user saved the attached archive to her desktop
        note: The file should be removed, but it does nothing until its contents are run.
    source: MITRE ATT&CK T1528

  - id: b-new-hires-click-most
    objective: "5.6"
    type: choice
    prompt: An awareness manager reviews last year's victims of real phishing. They were spread evenly over departments and over the months of the year, and nobody was fooled twice. Which part of the program most needs strengthening?
    exhibit: |
      Time employed    Staff  Victims
      Under 3 months      50       10
      3 to 12 months     150        6
      1 to 5 years       500       20
      Over 5 years       300       12
    answer: Initial training
    explanation: Compare rates and not counts. One in five of the newest staff was fooled, against one in 25 of every other group, so people need better preparation when they are first given access.
    wrong:
      - option: Recurring training
        note: Longer-serving staff supply the most victims only because there are more of them.
      - option: Role-based training
        note: No department stands out, so the weakness is not tied to a job.
      - option: Remedial training
        note: That is aimed at repeat victims, and there were none.
    source: NIST SP 800-53 Rev. 5, AT-2

  - id: b-family-uses-work-laptop
    objective: "5.6"
    type: select
    prompt: A company's remote staff have laptops with full-disk encryption and an always-on, full-tunnel VPN. A trainer wants to spend a short course on the risks at home that those two controls leave open. Which risks belong in it? Choose two.
    options:
      - text: A relative opening files on a laptop that is signed in
        correct: true
        note: The disk is unlocked for whoever sits at a running session.
      - text: A caller asking for a code from an authenticator app
        correct: true
        note: Neither control has any effect on what an employee says on the phone.
      - text: A neighbor reading work traffic on weak home Wi-Fi
        note: The tunnel encrypts that traffic before it reaches the wireless network.
      - text: A burglar copying the drive of a laptop that is shut down
        note: Without the key, the copy is only ciphertext.
      - text: An ISP recording which work sites an employee visits
        note: With a full tunnel, the provider sees only a connection to the company's gateway.
    explanation: Disk encryption protects a laptop that is off, and a VPN protects traffic on its way. Guidance for remote work has to cover what remains, such as unlocked screens, shared devices and social engineering.
    source: NIST SP 800-111, section 3.2
