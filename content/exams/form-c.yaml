title: Practice exam C
items:
  - id: c-name-the-access-models
    objective: "4.6"
    type: match
    prompt: You are documenting how five systems at a research institute decide who gets access. Assign the access control model that each description best fits. A model may be used more than once.
    categories: [Mandatory, Discretionary, Role-based, Attribute-based]
    entries:
      - text: A scientist who creates a notebook picks the colleagues who may read it.
        category: Discretionary
        note: The owner of the object decides, with no central approval.
      - text: The author of a report marked Secret cannot share it with an uncleared colleague or lower its marking.
        category: Mandatory
        note: The system compares labels with clearances, and even the author cannot overrule it.
      - text: Anyone appointed as a purchasing officer receives the same 14 permissions, and loses them on changing jobs.
        category: Role-based
        note: The permissions belong to the position and pass to whoever holds it.
      - text: Trial data opens only when the user's project matches the file's, her training is current and she is on site.
        category: Attribute-based
        note: Facts about the user, the resource and the environment are evaluated together.
      - text: A student who was given control of a folder by its creator passes write access on to a friend.
        category: Discretionary
        note: Rights that users can hand on at will are this model's convenience and its weakness.
    explanation: "Ask what the decision rests on: an owner's choice, a label that the system enforces, a job, or a combination of properties checked at the time of the request."
    source: NIST SP 800-53 Rev. 5, AC-3(3), (4), (7) and (13)

  - id: c-restart-after-blackout
    objective: "3.4"
    type: order
    prompt: A long power failure has shut down a data center, and utility power is now stable. Using these notes from the recovery plan, put the systems in the order in which they must be started.
    exhibit: |
      SYSTEM       NOTE
      Database     VM; its service signs in with a
                   domain account
      Directory    VM; provides domain sign-in and DNS
      Hypervisors  Boot from volumes on the array
      Order site   VM; exits if its first query fails
      Storage      Array stays offline until it can
                   reach its peer over the network
      Switches     Start from their own local settings
    steps:
      - text: Network switches
        note: They depend on nothing else, and the array is waiting for them.
      - text: Storage array
        note: It needs the network, and it holds the volumes from which the hosts boot.
      - text: Hypervisors
        note: They can boot once storage is online, and no VM can run before they do.
      - text: Directory server
        note: It is the only VM that does not rely on another one.
      - text: Database server
        note: Its service account cannot sign in until the directory answers.
      - text: Order site
        note: It matters most to the business, but it fails unless the database is ready.
    explanation: Recovery follows dependencies and not business importance alone. A plan should record the sequence in advance, because the most valuable service is usually the one that needs everything else.
    source: NIST SP 800-34 Rev. 1, section 4.3.1

  - id: c-diagnose-three-attacks
    objective: "2.4"
    type: table
    prompt: Three systems at a ticket agency were attacked on the same day. From the evidence, identify each attack and the control that best counters it.
    exhibit: |
      SIGN-IN PAGE
        user=admin'-- password=(empty) result=success

      PAYMENT API
        14:02 refund 77 $60 sig=9be1
              from 192.0.2.8    ok
        14:09 refund 77 $60 sig=9be1
              from 203.0.113.4  ok

      VOICEMAIL
        box 210  PIN 0000 fail, 0001 fail, 0002 fail
        ... 4,816 more ...  PIN 4819 success
    columns: [Attack, Best control]
    rows:
      - label: Sign-in page
        cells:
          - answer: SQL injection
            wrong: [Cross-site scripting, Password spraying, Buffer overflow]
            note: The quote ends the name, and the two dashes turn the password check into a comment.
          - answer: Parameterized queries
            wrong: [Output encoding, Longer passwords, Account lockout]
            note: Bound parameters are treated as values and can never alter the statement.
      - label: Payment API
        cells:
          - answer: Replay
            wrong: [Hash collision, Downgrade, Directory traversal]
            note: The same message with the same signature arrived again from another address.
          - answer: A signed single-use number
            wrong: [A longer signing key, A stronger hash function, Input length limits]
            note: A nonce lets the server recognize a valid message that it has already processed.
      - label: Voicemail
        cells:
          - answer: Brute force
            wrong: [Password spraying, Credential stuffing, Birthday attack]
            note: Every possible value was tried in turn against a single mailbox.
          - answer: A limit on failed attempts
            wrong: [Salting the stored PINs, Encrypting the calls, Banning common PINs]
            note: Online guessing depends on being allowed thousands of tries.
    explanation: Query syntax in a field indicates injection, an identical signed message indicates replay, and sequential guesses indicate brute force. In each case, the right control removes the specific thing that the attack relies on.

  - id: c-audit-switch-ports
    objective: "3.2"
    type: select
    prompt: A company's standard says that every wall jack in use must require 802.1X and must stay closed if the RADIUS server is unreachable, and that unused jacks must be shut down. Jacks on the guest VLAN are exempt from authentication. Which ports violate the standard? Choose three.
    exhibit: |
      PORT JACK       STATE VLAN   802.1X  RADIUS DOWN
      1    reception  up    staff  on      deny
      2    lobby      up    guest  off     -
      3    boardroom  up    staff  off     -
      4    (unused)   shut  staff  off     -
      5    finance    up    staff  on      allow
      6    (unused)   up    staff  on      deny
      7    warehouse  up    staff  on      deny
    options:
      - text: Port 3
        correct: true
        note: Anyone in the boardroom can join the staff VLAN without authenticating.
      - text: Port 5
        correct: true
        note: It fails open, so an outage of the RADIUS server would admit any device.
      - text: Port 6
        correct: true
        note: It requires authentication, but the standard says that an unused jack must be shut down.
      - text: Port 1
        note: The reception jack authenticates devices and fails closed.
      - text: Port 2
        note: The lobby jack is on the guest VLAN, which the standard exempts.
      - text: Port 4
        note: A port that is shut down passes no traffic, whatever its other settings.
      - text: Port 7
        note: The warehouse jack is in use and meets both conditions.
    explanation: Port security depends on three things, which are whether a port is live, whether it demands authentication, and what it does when authentication is unavailable. A port that fails open is protected only while the RADIUS server is reachable.

  - id: c-choose-risk-responses
    objective: "5.2"
    type: match
    prompt: The minutes of a shipping line's risk committee record six decisions. Assign the risk management strategy that each one represents.
    categories: [Mitigate, Transfer, Avoid, Accept]
    entries:
      - text: A second satellite link will be fitted so that one failure no longer cuts off a ship.
        category: Mitigate
        note: Links will still fail, but the effect of a failure is reduced.
      - text: The terminal operator's new contract makes it repay any losses that its outages cause.
        category: Transfer
        note: An indemnity moves the cost to another party, just as insurance does.
      - text: The planned feature for steering cranes over the internet is canceled.
        category: Avoid
        note: Without the feature, the exposure never comes into being.
      - text: The crew library PC may stay below the baseline until June under a signed exception, with nothing added.
        category: Accept
        note: An exception with no new control is a documented decision to live with the risk.
      - text: Clerks will be trained to confirm changes of bank details by phone.
        category: Mitigate
        note: Training lowers the likelihood that a fraud will succeed.
      - text: Instead of insuring handheld scanners, the company will pay for lost ones from its own budget.
        category: Accept
        note: Setting money aside leaves the whole loss with the company.
    explanation: Look at what changes. Mitigation lowers likelihood or impact, transfer makes someone else pay, avoidance drops the activity, and acceptance changes nothing but records the decision.
    source: NIST SP 800-39, section 3.3

  - id: c-all-controls-after-the-fact
    objective: "1.1"
    type: choice
    prompt: A company protects its wire transfers with a daily reconciliation, an alert on large amounts and a procedure for recalling payments. An auditor observes that none of these acts until the money has gone. Which addition supplies the missing type of control?
    answer: Holding each transfer until a second person approves it
    explanation: Reconciliation and alerts are detective, and a recall is corrective. A preventive control stands in the way of the action, so that a bad transfer is never sent.
    wrong:
      - option: Sending the alert on large amounts to more managers
        note: More recipients still learn of a transfer after it has been made.
      - option: Reconciling the account every hour instead of daily
        note: Faster detection is still detection.
      - option: Keeping transfer records in tamper-proof storage
        note: Reliable records support an investigation and block nothing.
    source: NIST SP 800-53 Rev. 5, AC-3(2)

  - id: c-shred-bin-sign
    objective: "1.1"
    type: choice
    prompt: 'A law office posts a notice above each printer: "Place unwanted client papers in the gray bin." The notice mentions no monitoring or penalty, and nothing stops staff from using the ordinary trash. Which type of control is the notice?'
    answer: Directive
    explanation: A directive control tells people what they are expected to do and relies on their cooperation. A sign can be directive or deterrent, depending on whether it instructs or warns.
    wrong:
      - option: Deterrent
        note: A deterrent works through fear of consequences, and none is suggested.
      - option: Preventive
        note: Staff remain perfectly able to do the wrong thing.
      - option: Compensating
        note: It is not standing in for some other required control.

  - id: c-new-contract-requirements
    objective: "1.2"
    type: choice
    prompt: A machine shop wants to bid for defense work and is carrying out a gap analysis against the contract's requirements. Which area should be recorded as a gap?
    exhibit: |
      Area           Required        In place
      File transfer  encrypted       SFTP with
                                     passwords
      Remote access  MFA             password and PIN
      Laptop data    encrypted       SED, unlocked
                                     by PIN
      Office Wi-Fi   per-user login  WPA2-Enterprise
    answer: Remote access
    explanation: A gap analysis compares the current state with a target, one requirement at a time. A password and a PIN are both something you know, so together they are still a single factor.
    wrong:
      - option: File transfer
        note: SFTP encrypts the whole session, including the password.
      - option: Laptop data
        note: A self-encrypting drive that locks with a PIN protects the data at rest.
      - option: Office Wi-Fi
        note: Enterprise mode authenticates each user, and the contract does not ask for WPA3.
    source: OWASP Multifactor Authentication Cheat Sheet, "Introduction"

  - id: c-printer-touches-honeypot
    objective: "1.2"
    type: choice
    prompt: A company runs an internal honeypot that appears in no directory and has no business use. Overnight, it records completed SSH handshakes and sign-in attempts under several administrator names, all from the address of a lobby printer. What does this most likely indicate?
    answer: Attempted lateral movement
    explanation: Nothing legitimate has a reason to sign in to a honeypot, so its alerts are rarely false. An attempt from an inside address means that someone already has a foothold and is looking for more.
    wrong:
      - option: Routine service discovery
        note: Discovery does not involve trying administrator accounts over SSH.
      - option: Reflected attack traffic
        note: Reflection produces stray replies and cannot open sessions or submit names.
      - option: Passive network reconnaissance
        note: A passive observer sends nothing, so a honeypot would have nothing to record.
    source: NIST SP 800-53 Rev. 5, SC-26

  - id: c-altered-dosage-file
    objective: "1.2"
    type: choice
    prompt: A public health agency publishes dosage tables that anyone may read, and clinics keep printed copies in case the site is down. A wrong figure could injure a patient. Which security goal should the agency's controls favor for these tables?
    answer: Integrity
    explanation: The three goals of the CIA triad do not matter equally for every asset. Here the harm comes from an unnoticed change, so controls such as signatures and restricted editing come first.
    wrong:
      - option: Availability
        note: The printed copies carry clinics through an outage.
      - option: Confidentiality
        note: The tables are meant to be read by everyone.
      - option: Privacy
        note: The tables describe medicines and not individuals.
    source: RFC 4949, "data integrity"

  - id: c-board-swamped-by-routine
    objective: "1.3"
    type: choice
    prompt: A change board is so busy that requests wait three weeks for a hearing. It decides to treat one kind of work as a standard change. Given last year's record, which is the best candidate?
    exhibit: |
      Work                 Count Steps Failed Backout
      Firewall rule edits    400 vary  9      tested
      Certificate renewals   140 same  1      tested
      Old data purges        160 same  0      none
      Zero-day patches         6 vary  0      tested
    answer: Certificate renewals
    explanation: A standard change is approved once, in advance, so it must be low in risk, reversible and done by the same procedure every time. Each instance is still recorded, and the board's time goes to changes that need judgment.
    wrong:
      - option: Firewall rule edits
        note: They take the most board time, but each is different and needs its own impact analysis.
      - option: Old data purges
        note: None has failed yet, but a mistake could not be undone.
      - option: Zero-day patches
        note: Rare, urgent and unpredictable work belongs in the emergency process.
    source: NIST SP 800-128, section 3.3.2

  - id: c-which-config-was-live
    objective: "1.3"
    type: choice
    prompt: A team keeps its router configurations in version control, and every commit is reviewed. After a hardware failure, it loads the latest revision onto a spare router. A branch office then loses a route that had worked for months and appears in no revision. Which practice would have revealed the problem in advance?
    answer: Checking devices for configuration drift
    explanation: Version control records only the changes that pass through it. Someone added the route directly on the router, and regularly comparing running configurations with the repository would have exposed the difference.
    wrong:
      - option: Requiring a second reviewer for each commit
        note: The route was never committed, so no reviewer could have seen it.
      - option: Requiring engineers to sign their commits
        note: A signature proves who made a revision and says nothing about edits made elsewhere.
      - option: Tagging each known good revision
        note: Every tagged revision would have lacked the route too.
    source: NIST SP 800-128, section 3.4

  - id: c-wildcard-on-forty-hosts
    objective: "1.4"
    type: choice
    prompt: A company installs one certificate for *.example.com, with the same private key, on 40 servers. An attacker gains root on the one that hosts a marketing blog. Apart from the blog itself, what is the greatest resulting risk?
    answer: The attacker can pose as pay.example.com
    explanation: A wildcard's key vouches for every host name that it covers, so it is only as safe as the weakest server that holds it. The certificate must now be revoked and replaced on all 40.
    wrong:
      - option: The attacker can issue certificates for other domains
        note: A server certificate is not permitted to sign other certificates.
      - option: The attacker can decrypt recorded TLS 1.3 sessions
        note: Those used ephemeral keys, which the certificate's key cannot recover.
      - option: The attacker can sign in to the other 39 servers
        note: A TLS server key identifies a site and grants no account on any host.
    source: OWASP Transport Layer Security Cheat Sheet, "Carefully Consider the use of Wildcard Certificates"

  - id: c-prove-bid-unchanged
    objective: "1.4"
    type: choice
    prompt: A bidder's 80-page proposal must remain with the bidder, unseen, until Friday. On Monday, the buyer wants something that will later prove that the proposal was not edited during the week. What should the bidder hand over on Monday?
    answer: A SHA-256 digest of the file
    explanation: A cryptographic hash does not reveal the document, and nobody can feasibly find a second document with the same digest. If Friday's file matches Monday's value, it is the same file.
    wrong:
      - option: A CRC checksum of the file
        note: An edited file can easily be adjusted to give the same checksum.
      - option: The file's last-modified time
        note: Whoever holds a file can set its timestamps.
      - option: The bidder's public key
        note: A key alone is tied to no particular version of the document.
    source: RFC 4949, "hash function"

  - id: c-unauthenticated-exchange
    objective: "1.4"
    type: choice
    prompt: Two devices agree on an AES-256 key by ephemeral Diffie-Hellman, with nothing else in the handshake. A tester positioned between them reads all of their traffic without breaking any algorithm. Which change would stop her?
    answer: Authenticate both endpoints with certificates
    explanation: Key exchange produces a secret shared with whoever is at the other end, and does not say who that is. Without authentication, an on-path attacker can run one exchange with each side.
    wrong:
      - option: Use a larger group for the Diffie-Hellman exchange
        note: She would simply agree on two stronger keys, one with each device.
      - option: Negotiate a fresh session key every few minutes
        note: She is present for each new negotiation too.
      - option: Stretch the agreed key with PBKDF2
        note: She knows the agreed values and can stretch them in the same way.
    source: RFC 4949, "Diffie-Hellman-Merkle"

  - id: c-diplomas-on-ledger
    objective: "1.4"
    type: choice
    prompt: A university plans to write each graduate's name, birth date and grades to an open public blockchain, so that employers can verify degrees. Which objection is best founded?
    answer: The records could be read by anyone and never removed
    explanation: An open public ledger offers integrity and availability by being copied everywhere and resisting change. Those same properties make it a poor place for personal data.
    wrong:
      - option: The records could be quietly edited by any participant
        note: Linked hashes and many copies make alteration evident.
      - option: The records would be lost if the university's server failed
        note: Every full participant holds a copy of the ledger.
      - option: The records could be verified only with a private key
        note: Verification uses public information alone.

  - id: c-access-sold-on
    objective: "2.1"
    type: choice
    prompt: A threat intelligence service warns a manufacturer that working access to its VPN has just been auctioned on a dark web forum. The listing advertised the company's yearly revenue and its insurance coverage. Which attack should the company most expect from the buyer?
    answer: Ransomware with data theft
    explanation: Organized crime divides its work, with brokers selling access to groups that turn it into money. Revenue and insurance matter to a buyer who is estimating how much the victim can be made to pay.
    wrong:
      - option: Long-term covert espionage
        note: A spy would value the company's designs and customers, and not its ability to pay.
      - option: Defacement of its website
        note: That earns publicity for a cause and would not repay the price of the access.
      - option: An amplified DDoS attack
        note: A flood is sent from outside and needs no VPN account.
    source: MITRE ATT&CK T1650

  - id: c-demoted-admin-risk
    objective: "2.1"
    type: choice
    prompt: A storage administrator is being moved to another job against his will and has said that the company "will be sorry." He must keep his rights on the storage arrays during a two-week handover. Which control best limits the harm if he tries to destroy data in revenge?
    answer: Immutable backups held by another team
    explanation: An insider already has the access that most controls exist to deny. When that access cannot be removed yet, the safeguard must be something that his own privileges cannot reach.
    wrong:
      - option: Synchronous replication to a second array
        note: The replica would repeat each deletion at once.
      - option: A security key for his administrator account
        note: He would pass the check, because the account is his own.
      - option: Encryption at rest on every volume
        note: An encrypted volume is as easy to delete as any other.
    source: NIST SP 800-82 Rev. 3, section E.3.2

  - id: c-dormant-in-water-utility
    objective: "2.1"
    type: choice
    prompt: A well-resourced foreign group has kept access to several seaports and water utilities for three years. It has copied almost nothing and has contacted nobody, and it returns only to confirm that it can still reach the controls for pumps and cranes. What is its most likely motivation?
    answer: War
    explanation: Quietly maintaining the ability to operate critical infrastructure makes sense only for an actor who may one day want to disable it. That points to a state positioning itself for conflict.
    wrong:
      - option: Espionage
        note: Three years of access with almost nothing copied is not collection.
      - option: Blackmail
        note: Extortion needs a demand, and criminals make it before their access is lost.
      - option: Political beliefs
        note: A cause gains nothing from an intrusion that is kept secret.
    source: NIST SP 800-12 Rev. 1, section 4.1.3

  - id: c-fake-recall-notice
    objective: "2.2"
    type: select
    prompt: On the morning of a food company's share offering, hundreds of new social media accounts post a recall notice that their operator knows to be invented. The notice copies the company's logo and press release layout, and contains no link. Which techniques are being used? Choose two.
    options:
      - text: Disinformation
        correct: true
        note: The story is false and is being spread deliberately.
      - text: Brand impersonation
        correct: true
        note: The logo and layout make it appear to come from the company.
      - text: Business email compromise
        note: No mailbox was used, and nobody was asked to move money.
      - text: Typosquatting
        note: With no link, there is no look-alike domain.
      - text: Watering hole
        note: No site was compromised to infect its visitors.
    explanation: Social engineering can target the public's beliefs as well as an employee's credentials. Borrowing a trusted brand makes a deliberate falsehood more convincing.

  - id: c-clean-scan-old-os
    objective: "2.2"
    type: choice
    prompt: A manager ranks four similar servers by the number of patches that the update tool reports as missing. An analyst objects that one of them will stay exposed to newly found OS flaws however promptly the team patches. Which one?
    exhibit: |
      Server  Missing  OS life cycle stage
      app-1   9        general availability
      db-1    4        end of sale
      file-1  0        end of service life
      web-1   2        extended support, subscribed
    answer: file-1
    explanation: On an unsupported system, an empty update list means that the vendor has stopped issuing fixes. The server should be replaced, or isolated until it can be.
    wrong:
      - option: app-1
        note: It is the furthest behind, but every one of its fixes is available.
      - option: db-1
        note: The vendor has stopped selling that version and still patches it.
      - option: web-1
        note: Extended support continues security fixes for customers who subscribe.
    source: NIST SP 800-53 Rev. 5, SA-22

  - id: c-password-in-message-body
    objective: "2.2"
    type: choice
    prompt: A mail gateway scans and sandboxes every attachment, and it recognizes a certain Trojan. That Trojan nevertheless keeps reaching clerks in messages like this one, each with a different code. Which gateway rule would best stop them?
    exhibit: |
      From:    billing@supplier.example
      Checks:  spf=pass dkim=pass dmarc=pass
      Attach:  invoice.zip (88 KB)

      For your security, this invoice is protected.
      Open it with the code 4471.
    answer: Quarantine encrypted archives
    explanation: A scanner cannot inspect what it cannot decrypt, so attackers lock the file and give the password to the reader. The gateway should hold whatever it was unable to examine.
    wrong:
      - option: Block the hash of this attachment
        note: Each new code produces a different file with a different hash.
      - option: Reject mail that fails DMARC
        note: These messages pass, as mail from a hijacked or attacker-owned domain does.
      - option: Lengthen the sandbox's run time
        note: Extra time is no help when the sandbox cannot open the file.
    source: MITRE ATT&CK T1566.001

  - id: c-retirement-surprise
    objective: "2.2"
    type: choice
    prompt: Over two weeks, a man chats with a receptionist in person, saying that he is organizing a surprise for a retiring manager. He then asks for the staff list and the dates when the manager is away, and she provides them. No such event is planned. Which technique did he use?
    answer: Pretexting
    explanation: Pretexting builds an invented situation in which a request seems natural. The defense is to judge what is being asked for, however friendly the reason.
    wrong:
      - option: Whaling
        note: That is phishing aimed at an executive, and his target was the receptionist.
      - option: Tailgating
        note: He never followed anyone through a controlled door.
      - option: Vishing
        note: The conversations took place face to face.

  - id: c-long-name-crashes-service
    objective: "2.3"
    type: choice
    prompt: A tester sends ever longer device names to a service written in C. At 300 characters, it crashes while trying to execute an address made up of the letters that she sent. Which change removes the vulnerability itself?
    answer: Check the input's length before copying it
    explanation: Input that ends up as an execution address has overrun its buffer and replaced a return pointer. Bounds checking fixes the defect, whereas platform protections only reduce the consequences.
    wrong:
      - option: Turn on ASLR and DEP for the service
        note: They make exploitation harder, but memory is still overwritten and the service still crashes.
      - option: Run the service under an unprivileged account
        note: That limits what an exploit gains and leaves the flaw in place.
      - option: Strip quotes and semicolons from the input
        note: Plain letters caused the crash, so the trouble is size and not syntax.
    source: NIST CSRC Glossary, "buffer overflow" (CNSSI 4009-2015)

  - id: c-exploited-before-advisory
    objective: "2.3"
    type: choice
    prompt: On June 10, a vendor discloses a flaw that lets anyone read the memory of its VPN gateway, and says that attackers have been exploiting it since April. A company installs the patch on its internet-facing gateway within hours and confirms the new version. Which further action most reduces the remaining risk?
    answer: End all sessions and rotate secrets
    explanation: A zero-day is exploited before any fix exists, so even the fastest patching leaves a period of exposure. Passwords, keys and session tokens read from memory in that period still work after the update.
    wrong:
      - option: Add an IPS signature for the exploit
        note: An attacker who holds stolen credentials has no more need of the exploit.
      - option: Apply the vendor's workaround too
        note: A workaround substitutes for the patch and adds nothing once that is installed.
      - option: Run a credentialed scan of the gateway
        note: It would confirm the patch again and invalidate nothing that was taken.

  - id: c-snapshot-shared-with-all
    objective: "2.3"
    type: choice
    prompt: A researcher obtains a company's customer database without sending a packet to any of its servers. To give a contractor a copy, an engineer had set a cloud disk snapshot to be restorable by any account. The provider's systems worked as documented. Which type of vulnerability is this?
    answer: Misconfiguration
    explanation: Many cloud breaches involve no software flaw, only a setting that grants more than was intended. Sharing settings are the customer's responsibility and should be checked automatically.
    wrong:
      - option: Resource reuse
        note: The data was shared on purpose and not left behind on reassigned storage.
      - option: VM escape
        note: Nobody broke out of a guest system.
      - option: Service provider compromise
        note: The provider did exactly what its customer told it to.
    source: OWASP Top 10:2025, A02

  - id: c-app-accepts-any-cert
    objective: "2.3"
    type: choice
    prompt: A tester routes a banking app's traffic through her proxy, which presents a certificate that she signed herself. She has installed nothing on the phone. The app connects over TLS 1.3 without complaint, and she reads the session. What is the vulnerability?
    answer: The app does not validate certificates
    explanation: Strong algorithms are worthless if the client will talk to anyone. Cryptographic vulnerabilities more often lie in how a protocol is used than in its mathematics.
    wrong:
      - option: The app negotiates a weak cipher suite
        note: She broke no cipher, since the app willingly shared a key with her proxy.
      - option: The app allows a protocol downgrade
        note: The connection used the newest version of TLS.
      - option: The bank's private key has been leaked
        note: She used a key of her own and had no need of the bank's.
    source: OWASP Top 10:2025, A04

  - id: c-lockouts-on-deadline-day
    objective: "2.4"
    type: choice
    prompt: On the morning of a college's enrollment deadline, the account of every registrar on campus locks, and locks again as soon as it is released. Each receives exactly five attempts from outside addresses, always with the password "x". Which change best defeats this attack?
    answer: Accept their sign-ins only from known addresses
    explanation: The attempts cannot succeed and are just numerous enough to trigger the lockout, so the goal is denial of service. Turning strangers away before their attempts are counted takes that weapon away and keeps the limit on guessing.
    wrong:
      - option: Raise the lockout threshold to ten attempts
        note: The attacker would send ten and get the same result.
      - option: Reset the password of every registrar
        note: The attacker knows no password and does not need one.
      - option: Screen passwords against a breach list
        note: That counters spraying and stuffing, whose guesses are meant to succeed.
    source: NIST SP 800-63B (2017), section 5.2.2

  - id: c-where-collisions-matter
    objective: "2.4"
    type: choice
    prompt: An audit finds four places where a company still uses MD5. The security lead wants to fix first the one that a collision attack could exploit. Which is it?
    answer: Signing digests of agreements that outside parties draft
    explanation: A collision attack produces two inputs with the same digest, and the attacker must be able to craft both. An outsider could have the harmless one signed, and the signature would be valid for the malicious one too.
    wrong:
      - option: Checking internal backup files for accidental corruption
        note: Random damage is not crafted to match a digest.
      - option: Storing digests of passwords for a legacy staff portal
        note: That is unsafe because guessing is fast, and a collision does not help to match a given digest.
      - option: Spreading the company's own log files across storage nodes
        note: Two files with one digest would merely land on the same node.
    source: NIST CSRC Glossary, "collision" (SP 800-107 Rev. 1)

  - id: c-script-run-by-root
    objective: "2.4"
    type: choice
    prompt: An intruder has a shell on a Linux server as the unprivileged user web. An analyst later reconstructs these events. Which kind of attack took place at 02:00?
    exhibit: |
      01:40 web   lists /opt/cleanup.sh
                  (owner root, mode rwxrwxrwx)
      01:42 web   appends one line to /opt/cleanup.sh
      02:00 root  scheduler runs /opt/cleanup.sh
      02:00 root  adds user web to group sudo
    answer: Privilege escalation
    explanation: A script that anyone can edit and that root runs lets any user act as root. The intruder used it to turn limited access into administrative access.
    wrong:
      - option: Directory traversal
        note: The file was reached by its ordinary path, with permission.
      - option: Memory injection
        note: A file on disk was edited, and no running process was tampered with.
      - option: Credential replay
        note: The intruder never captured or presented root's credentials.

  - id: c-quiet-hour-on-server
    objective: "2.4"
    type: choice
    prompt: A file server's local security log has no entries between 01:10 and 02:25, although it normally records several a minute. An analyst must establish whether records were deleted afterward or were never written. Which finding would show that they were deleted?
    answer: The SIEM holds that log's events for the period
    explanation: Missing logs are an indicator in their own right, and a second copy shows how they went missing. Events that were forwarded as they occurred must once have existed on the server.
    wrong:
      - option: The last entry shows the audit service stopping
        note: That suggests that logging was switched off, so there was nothing to delete.
      - option: Flow records show an RDP session at the time
        note: A session shows that someone was present and not what became of the log.
      - option: Record numbers are consecutive across the gap
        note: Unbroken numbering suggests that no entries were written in between.
    source: MITRE ATT&CK T1070

  - id: c-shopping-assistant-reports
    objective: "2.4"
    type: choice
    prompt: New laptops arrive with a preinstalled shopping assistant. An analyst finds that it secretly sends every page address and form entry to an outside server, even after the user declines data sharing. It does not copy itself or conceal its files. How is it best classified?
    answer: Spyware
    explanation: Software is classified by what it does and not by how it arrived. Collecting a user's activity without consent makes it spyware, and anything typed on those laptops should be treated as exposed.
    wrong:
      - option: Bloatware
        note: Being preinstalled and unwanted fits, but bloatware does not covertly harvest data.
      - option: Rootkit
        note: Its files are in plain view.
      - option: Virus
        note: It does not replicate.
    source: NIST CSRC Glossary, "spyware" (SP 800-12 Rev. 1)

  - id: c-cutter-needs-one-share
    objective: "2.5"
    type: choice
    prompt: A laser cutter is run by a PC at 192.0.2.40 whose OS can no longer be patched. The PC has been moved to its own VLAN behind a stateful firewall that denies everything. It needs only to fetch drawings from an SMB share at 198.51.100.8. Which traffic should be allowed?
    answer: From 192.0.2.40 to 198.51.100.8 on TCP 445
    explanation: When a host cannot be fixed, isolate it and permit only the path that its job requires. The PC opens the connection, SMB listens on TCP 445, and a stateful firewall lets the replies back by itself.
    wrong:
      - option: From 198.51.100.8 to 192.0.2.40 on TCP 445
        note: The drawings travel that way, but this rule would expose the unpatched PC's own file service.
      - option: From 192.0.2.40 to 198.51.100.8 on TCP 3389
        note: The direction is right, but that port is for remote desktop sessions.
      - option: From 198.51.100.8 to 192.0.2.40 on TCP 3389
        note: That would let the server control the PC remotely and would fetch nothing.
    source: Debian netbase services list, "microsoft-ds"

  - id: c-harden-new-web-server
    objective: "2.5"
    type: select
    prompt: A new, fully patched server will host an HTTPS site with a local database. Administrators will manage it over SSH under their own names. Given this review, which hardening steps are still needed? Choose two.
    exhibit: |
      Listening  0.0.0.0:21
                 0.0.0.0:22
                 0.0.0.0:443
                 127.0.0.1:5432
      SSH        PermitRootLogin yes
                 PasswordAuthentication no
    options:
      - text: Disable the FTP service
        correct: true
        note: Port 21 offers an unencrypted way in that the server's role does not need.
      - text: Refuse direct superuser sign-in
        correct: true
        note: Signing in as root hides which administrator is acting.
      - text: Disable the Telnet service
        note: Nothing is listening on port 23.
      - text: Take the database off the network
        note: It listens on the loopback address, which no other host can reach.
      - text: Turn off SSH password sign-in
        note: The settings show that passwords are refused already.
    explanation: Hardening compares what a system exposes with what its job requires. A service on 0.0.0.0 accepts connections on every interface, while one on 127.0.0.1 serves only the machine itself.
    source: NIST SP 800-53 Rev. 5, CM-7

  - id: c-receptionist-reaches-all
    objective: "2.5"
    type: choice
    prompt: Ransomware running under one receptionist's standard account encrypted the finance, legal and engineering folders on a file server. She uses only the front desk folder on that server. Which measure would have done most to limit the damage?
    answer: Restricting each folder's permissions to its own team
    explanation: Malware acts with the rights of the account that runs it. Permissions that match each person's work confine an infection to the few files that person can change.
    wrong:
      - option: Encrypting the file server's disks with a managed key
        note: The server decrypts files for any account that is allowed to open them.
      - option: Removing local administrator rights from her computer
        note: She had none, and the ransomware did not need them.
      - option: Moving the file server to a separate network segment
        note: She has to reach that server, so the path would have stayed open.
    source: NIST SP 800-53 Rev. 5, AC-6

  - id: c-two-consoles-two-policies
    objective: "3.1"
    type: choice
    prompt: A company runs half of its systems on premises and half in a public cloud, each half with its own team, logs and alerts. An intruder moved from an office server to a cloud database, and each team dismissed the part that it saw. Which improvement best addresses this weakness of hybrid designs?
    answer: A SIEM that takes logs from both halves
    explanation: A hybrid architecture creates a seam where tools and responsibilities change hands, and attackers move across it. Monitoring, identity and policy need to span both sides.
    wrong:
      - option: An IPsec tunnel from the office to the cloud
        note: The intruder's traffic would cross the encrypted link like any other.
      - option: A CASB in front of the cloud services
        note: That would add detail to the cloud team's half and still leave out the office server.
      - option: A responsibility matrix from the provider
        note: That divides duties with the provider, and this gap lay between the company's own teams.
    source: NIST SP 800-53 Rev. 5, AU-6(3)

  - id: c-locks-depend-on-cloud
    objective: "3.1"
    type: choice
    prompt: A hotel is choosing IoT door locks. The favored model encrypts its traffic and receives signed updates, and it asks the maker's cloud service for a decision each time a guest presents a key. The maker is a two-year-old startup. Which requirement would most reduce the remaining risk?
    answer: Guests' keys must be verifiable offline
    explanation: A device that relies on a vendor's cloud inherits that vendor's outages and its chance of going out of business. Essential functions should be able to run locally.
    wrong:
      - option: The maker must pay credits for any service outage
        note: Credits open no doors, and a failed company pays none.
      - option: The hotel must install a second internet connection
        note: That covers a fault at the hotel and not one at the maker.
      - option: The locks must be placed on a VLAN of their own
        note: Segmentation is sensible, but it leaves the dependence untouched.

  - id: c-only-new-flows-fail
    objective: "3.1"
    type: choice
    prompt: In a data center that uses SDN, established connections keep flowing on every switch, but no newly created workload can communicate and no policy change takes effect anywhere. Which improvement would most likely have prevented this?
    answer: Running redundant controllers
    explanation: SDN separates the control plane, which decides, from the data plane, which forwards. When the controller fails, switches keep their existing rules and can learn no new ones, so it must not be a single point of failure.
    wrong:
      - option: Adding redundant links between the switches
        note: The links are carrying existing traffic without trouble.
      - option: Installing switches with faster forwarding
        note: The data plane is doing its job with the rules that it has.
      - option: Dividing the workloads into more VLANs
        note: New segments would also have to be programmed from the same place.
    source: NIST SP 800-82 Rev. 3, section E.1.4

  - id: c-three-copies-one-zone
    objective: "3.1"
    type: choice
    prompt: A booking service runs on three identical cloud servers behind a managed, region-wide load balancer. It handles peak demand easily, but it went down completely when one of the provider's buildings lost power. Which change would have kept it running?
    answer: Spreading the servers across availability zones
    explanation: High availability requires copies that do not share a point of failure. Zones have separate power and networking, so the loss of one leaves the others serving.
    wrong:
      - option: Spreading the servers across hosts in separate racks
        note: That survives the failure of one host or rack, and all of them lost power together.
      - option: Spreading the servers across security groups
        note: Those are sets of firewall rules and have no bearing on where a server runs.
      - option: Turning on autoscaling at their present location
        note: Replacements would have to start in the building that had no power.

  - id: c-sensor-sees-one-address
    objective: "3.2"
    type: choice
    prompt: An IDS sensor on a tap outside a company's NAT firewall detects malware calling out several times a day. Every alert gives the firewall's public address as the source. What is the best way to make the alerts identify the infected hosts?
    answer: Move the tap to the firewall's inside interface
    explanation: A sensor can report only what is visible where it sits. Outside NAT, all internal hosts share one address, and inside it each still has its own.
    wrong:
      - option: Put the sensor inline at its present location
        note: It could then block the traffic but would see the same translated address.
      - option: Load a larger set of signatures onto the sensor
        note: The sensor recognizes the malware already.
      - option: Replace the tap with a mirror port on the same link
        note: A different way of copying the same packets shows the same addresses.

  - id: c-attacks-skip-the-proxy
    objective: "3.2"
    type: choice
    prompt: A company points its site's DNS name at a cloud reverse proxy with a WAF, which blocks test attacks correctly. Injection attempts still appear in the web server's log, from addresses that the proxy has no record of. What is the best fix?
    answer: Firewall the web server so only the proxy can connect
    explanation: Changing DNS steers ordinary visitors through the proxy, but the server's own address still answers. An inline control protects only when there is no path around it.
    wrong:
      - option: Switch the WAF to a stricter set of injection signatures
        note: No rule can act on requests that never pass through the WAF.
      - option: Add the attacking addresses to the proxy's block list
        note: Those clients are not using the proxy.
      - option: Shorten the lifetime of the site's public DNS record
        note: Attackers who know the server's address need no lookup.

  - id: c-flat-sd-wan-overlay
    objective: "3.2"
    type: choice
    prompt: A chain links its 80 stores with SD-WAN over broadband, and every store network is joined to one encrypted overlay. A tester on the guest Wi-Fi in one store reaches payment terminals in all of the others. What is the best fix?
    answer: Put guest and payment traffic in separate overlay segments
    explanation: Encrypting a link protects it from outsiders and does not decide who may talk to whom. Security zones have to be carried across the wide area network, or one weak site exposes them all.
    wrong:
      - option: Move the overlay's tunnels to a stronger encryption cipher
        note: The tester's traffic was carried inside the tunnels like any other.
      - option: Replace the broadband links with private MPLS circuits
        note: A different transport would join the same networks together.
      - option: Require a WPA3 passphrase on each store's guest network
        note: Any customer who was given the passphrase would have the same reach.
    source: NIST SP 800-53 Rev. 5, SC-7(21)

  - id: c-private-line-in-clear
    objective: "3.3"
    type: choice
    prompt: A hospital replicates its database between two data centers over a carrier's MPLS service, and a test capture on the line shows readable patient names. An auditor requires that nobody outside the hospital, including the carrier, be able to read the data in transit. Which measure meets the requirement?
    answer: IPsec with ESP between the hospital's routers
    explanation: A private circuit separates customers' traffic without encrypting it. Confidentiality in transit takes a protocol that encrypts, with keys that are held only by the data's owner.
    wrong:
      - option: IPsec with AH between the hospital's routers
        note: AH proves that packets are genuine and leaves their contents readable.
      - option: A GRE tunnel between the hospital's routers
        note: GRE wraps one packet in another and encrypts neither.
      - option: IPsec with ESP between the carrier's edge routers
        note: The carrier would hold the keys and receive the data in the clear.
    source: NIST SP 800-53 Rev. 5, SC-8(1)

  - id: c-which-file-is-regulated
    objective: "3.3"
    type: choice
    prompt: A software firm in Ireland finds that four files were exposed on a public share. Counsel asks which of them is regulated data that may oblige the firm to notify an authority. Which file should the analyst name?
    answer: A list of staff sick leave with diagnoses
    explanation: Data is regulated when a law dictates how it must be handled, whatever its value to the business. Health information about identifiable people is among the most tightly controlled kinds.
    wrong:
      - option: The source code of an unreleased product
        note: That is intellectual property, whose loss harms only the firm.
      - option: A forecast of next year's revenue by product
        note: It is sensitive financial information but describes no individual.
      - option: An unsigned template for reseller contracts
        note: It is legal information with no party's details in it.
    source: GDPR, Article 9

  - id: c-masked-only-on-screen
    objective: "3.3"
    type: choice
    prompt: A support site shows agents only the last four digits of each bank account, and they never need more. A tester signed in as an agent opens the browser's developer tools and finds the whole number in the API's response. Billing still needs the stored value. What is the best fix?
    answer: Mask the number on the server before it is sent
    explanation: Masking protects data only if the hidden part never reaches the person who should not see it. Anything delivered to a browser is available to its user.
    wrong:
      - option: Obfuscate the script that hides the digits
        note: The response would still contain the number, however unreadable the code.
      - option: Encrypt the account column in the database
        note: The API would decrypt the value and return it as before.
      - option: Replace the stored number with its hash
        note: Billing could never recover the account to charge.

  - id: c-everything-is-restricted
    objective: "3.3"
    type: choice
    prompt: To be safe, a company labeled every file in its web team's folder Restricted, and staff now need an override to send almost anything. The files are being relabeled by the harm that disclosure would do. Which one should stay Restricted?
    answer: The P12 bundle for the web server
    explanation: Classification works only when it separates the few things that need costly handling from the many that do not. A P12 file packages a certificate with its private key, so whoever opens it can pose as the site.
    wrong:
      - option: The CSR for the web server
        note: A request holds a name and a public key, both of which appear in the certificate.
      - option: The P7B chain for the web server
        note: That format carries certificates only, and every visitor receives them.
      - option: The CRL from the issuing CA
        note: A revocation list is published so that anyone can check it.
    source: NIST SP 800-77 Rev. 1, section 9.2.3.2

  - id: c-choose-second-site
    objective: "3.4"
    type: choice
    prompt: A company's data center is on a hurricane-prone coast. Its order database has an RPO of zero, even in a regional disaster, and the application tolerates at most 20 ms of added delay on each write. Which recovery design meets the requirements?
    exhibit: |
      Site       Miles  Terrain     Round trip
      Bayside       15  same coast   2 ms
      Midvale      380  inland      14 ms
      Westridge  2,100  inland      58 ms
    answer: Synchronous replication to Midvale
    explanation: An RPO of zero makes every write wait for a round trip to the second site. That site must therefore be far enough away to escape the same hazards and near enough for the delay to be bearable.
    wrong:
      - option: Synchronous replication to Bayside
        note: One hurricane could destroy both copies.
      - option: Synchronous replication to Westridge
        note: Each write would wait 58 ms for its confirmation.
      - option: Asynchronous replication to Westridge
        note: Writes would not wait, but the latest ones could be lost with the primary site.
    source: NIST SP 800-53 Rev. 5, CP-7(1)

  - id: c-two-restore-sets
    objective: "3.4"
    type: choice
    prompt: A team takes a full backup on Sundays and an incremental on other nights. A Friday restore failed because Tuesday's tape was unreadable. There is no time for a full backup on weeknights, and the team wants any restore to need at most two tapes. What should it use on weeknights?
    answer: Differential backups
    explanation: A differential holds everything changed since the last full backup, so a restore needs only the full and the newest differential. The cost is that it grows through the week.
    wrong:
      - option: More frequent incrementals
        note: The chain would grow longer, with more tapes that could fail.
      - option: Local storage snapshots
        note: They vanish with the storage that they are meant to protect.
      - option: Transaction journaling
        note: Replaying a journal needs every segment since the last backup, which is another chain.
    source: NIST SP 800-34 Rev. 1, section 5.1.2

  - id: c-plan-assumes-three-shifts
    objective: "3.4"
    type: choice
    prompt: A continuity plan needs two engineers on duty at the standby site around the clock for five days. Nobody may work more than eight hours a day, and the plan assumes that a disaster will keep a quarter of the trained engineers away. What is the smallest number that must be trained?
    answer: "8"
    explanation: Capacity planning covers people as well as equipment. Three shifts of two take six engineers, and six is three quarters of eight.
    wrong:
      - option: "6"
        note: That fills the shifts only if the disaster keeps nobody away.
      - option: "7"
        note: With a quarter of seven away, fewer than six would remain.
      - option: "9"
        note: A spare for each shift would work, but it is one more than the plan requires.
    source: NIST SP 800-34 Rev. 1, section 3.4.6

  - id: c-six-old-label-printers
    objective: "4.1"
    type: choice
    prompt: A company is moving its staff Wi-Fi to WPA3-Enterprise. Six label printers support only WPA2 with a passphrase, cannot be cabled and need to reach a single print server. What is the most secure way to keep them working?
    answer: Give them a separate SSID on a VLAN limited to that server
    explanation: Devices that cannot meet the wireless standard should not set the level for everyone else. A network of their own, with narrow access, limits what a cracked passphrase is worth.
    wrong:
      - option: Keep the whole staff network on WPA2 until they are replaced
        note: Every user would have to share a passphrase for the sake of six devices.
      - option: Put them on a hidden SSID that is bridged to the staff VLAN
        note: A hidden name is easily discovered, and the passphrase would then open the staff network.
      - option: Join them to the guest network and let it reach that server
        note: Every visitor would gain a path to the printers and the server.
    source: NIST SP 800-153, section 2.1.2

  - id: c-filter-keeps-being-bypassed
    objective: "4.1"
    type: choice
    prompt: A form field should hold a part number, which is always two letters and six digits. Developers have been adding each malicious string that testers find to a list of rejected values, and testers keep finding more. What is the best approach?
    answer: Accept only the expected pattern, checked on the server
    explanation: When valid input has a known form, define that form and refuse everything else. The check has to run on the server, where the user cannot bypass it.
    wrong:
      - option: Accept only the expected pattern, checked in the browser
        note: An attacker can send requests without using the page at all.
      - option: Import a larger list of known attack strings
        note: Any list of bad values is incomplete, however long it is.
      - option: Strip out script tags and process what remains
        note: That handles one kind of attack, and nested tags can survive the removal.
    source: OWASP Input Validation Cheat Sheet, "Allowlist vs Denylist"

  - id: c-guest-jack-becomes-root
    objective: "4.1"
    type: choice
    prompt: An employee plugs a small managed switch into a desk jack. It wins the spanning tree election, and traffic across the floor stalls while paths are recalculated. Which hardening setting on the access ports would have prevented this?
    answer: BPDU guard
    explanation: Switches exchange BPDUs to agree on a loop-free layout, and no device at a desk should send them. BPDU guard shuts an access port as soon as one arrives.
    wrong:
      - option: DHCP snooping
        note: That blocks unauthorized address servers and ignores spanning tree messages.
      - option: ARP inspection
        note: That checks address mappings to stop poisoning.
      - option: Port mirroring
        note: That copies traffic for analysis and blocks nothing.

  - id: c-test-server-gets-real-data
    objective: "4.2"
    type: choice
    prompt: The asset inventory classifies four test servers as low sensitivity, so they are patched quarterly and not monitored. A review records what each one now holds. Which server must be reclassified?
    exhibit: |
      Server  Contents
      test-1  synthetic customer records, in plaintext
      test-2  random card tokens, with no vault access
      test-3  production customer records, in Base64
      test-4  production installers,
              signed and released
    answer: test-3
    explanation: An asset's classification follows the most sensitive data on it and determines which controls apply. Base64 is an encoding that anyone can reverse, so that server holds real customer data with no protection.
    wrong:
      - option: test-1
        note: Invented records describe nobody, so they need no encryption.
      - option: test-2
        note: Random tokens cannot be turned into card numbers without the vault.
      - option: test-4
        note: Released software is already public, and a signature does not contain the signing key.
    source: NIST SP 800-53 Rev. 5, SA-3(2)

  - id: c-cloud-server-leftovers
    objective: "4.2"
    type: choice
    prompt: A company is retiring a cloud database whose retention period has ended. Its volumes and many scattered snapshots were all encrypted from the start with one dedicated key that the company controls. What is the most reliable way to make every copy unrecoverable?
    answer: Destroy the key and all of its backups
    explanation: A cloud customer cannot reach the media, so sanitization is done by cryptographic erase. Without the key, every copy is unreadable, including any that nobody remembered.
    wrong:
      - option: Overwrite the database's volumes with zeros
        note: The snapshots would keep the earlier contents.
      - option: Ask the provider to shred the physical disks
        note: Those disks are shared with other customers, and the data is spread over many.
      - option: Delete the database instance in the console
        note: Snapshots commonly outlive the instance from which they were taken.
    source: NIST SP 800-88 Rev. 1, section 2.6

  - id: c-finding-vanished-host-off
    objective: "4.3"
    type: choice
    prompt: A team reports that it has patched one critical flaw on four servers and changed nothing else. An analyst compares the finding counts from credentialed scans before and after the work. For which server does the rescan fail to validate the fix?
    exhibit: |2
             Critical      Medium        Informational
      Host   before after  before after  before after
      app01  1      0      4      4      41     41
      app02  1      0      6      3      39     38
      app03  1      0      5      0      40     0
      app04  1      0      2      5      42     44
    answer: app03
    explanation: A rescan validates a fix only where the scanner really examined the host. Any live server yields informational findings, such as its open ports, so a result of none at all means that the host was off or unreachable.
    wrong:
      - option: app01
        note: Its other findings are unchanged, as expected when only one flaw is patched.
      - option: app02
        note: One update often closes several lesser flaws along with the critical one.
      - option: app04
        note: The new findings need their own review, but the host was examined and the critical one is gone.

  - id: c-analyzer-patch-delayed
    objective: "4.3"
    type: select
    prompt: Policy requires high-severity flaws to be fixed within 30 days. The maker of a blood analyzer will not approve the relevant patch for four months, and the lab cannot work without the device. What should the security team do? Choose two.
    options:
      - text: Restrict network access to the vulnerable service
        correct: true
        note: A compensating control lowers the risk while the flaw remains.
      - text: Obtain an approved exception with an end date
        correct: true
        note: The departure from policy is then owned, recorded and due for review.
      - text: Install the patch without the maker's approval
        note: An unvalidated change could make a medical device give wrong results.
      - text: Close the finding as a risk transferred to the maker
        note: Waiting on a vendor transfers nothing, since the lab would still bear any harm.
      - text: Grant the analyzer a permanent exemption from patching
        note: The obstacle lasts four months, and a permanent exemption would never be revisited.
    explanation: When a fix has to wait, reduce the exposure by other means and have the remaining risk formally accepted for a limited time. The finding stays open until the patch is installed.
    source: NIST SP 800-40 Rev. 4, section 3.5.5

  - id: c-logic-flaw-needs-human
    objective: "4.3"
    type: choice
    prompt: A lender's application passes its code and network scans. The product owner still worries that a borrower could skip the credit check by performing valid steps in an unexpected order. Which method is most likely to find such a flaw?
    answer: Penetration testing
    explanation: Automated tools find flaws that match known patterns. Abuse of business logic is specific to one application and usually takes a person who understands what it is supposed to prevent.
    wrong:
      - option: Static analysis
        note: It looks for unsafe coding patterns and does not know the lender's business rules.
      - option: Package monitoring
        note: That tracks known flaws in third-party components.
      - option: A credentialed scan
        note: Signing in reveals missing patches and settings, and not faults in a custom workflow.

  - id: c-dead-switch-sent-no-trap
    objective: "4.4"
    type: choice
    prompt: A team monitors its switches solely through SNMP traps, which arrive reliably for failed fans and links. When a remote site's only switch lost all power on Friday, nobody knew until Monday. What should the team add?
    answer: Regular polling with an alert on no reply
    explanation: A trap is sent by the device, so a dead device looks the same as a healthy one. Polling from the manager turns silence into an alert, which is why the two are used together.
    wrong:
      - option: A trap for every severity of event
        note: More kinds of trap still depend on a switch that is running and connected.
      - option: SNMPv3 authentication for the traps
        note: That protects messages that are sent, and here there were none.
      - option: Forwarding of each switch's error log
        note: Log messages also depend on the device being alive to send them.

  - id: c-dlp-flags-order-numbers
    objective: "4.4"
    type: choice
    prompt: A new DLP rule quarantines any outgoing email that contains a 16-digit number. It is holding hundreds of legitimate messages a day from all departments, because the company's order numbers also have 16 digits. What is the best adjustment?
    answer: Require a valid card prefix and check digit to match
    explanation: Good tuning makes a rule more precise without opening a blind spot. Card numbers have a structure that most other 16-digit values lack.
    wrong:
      - option: Exempt the departments that send the most order numbers
        note: Real card numbers from those departments would then leave unchecked.
      - option: Release quarantined messages automatically after an hour
        note: A leak would be delayed and not stopped.
      - option: Trigger only when a message holds over 100 such numbers
        note: Smaller leaks would pass, and long order lists would still be held.
    source: RFC 4949, "primary account number"

  - id: c-parked-domain-spoofed
    objective: "4.5"
    type: select
    prompt: A company owns example.org but never sends mail from it. Criminals have begun forging that domain in the envelope and From addresses of fake invoices. Which DNS records will best get these messages refused? Choose two.
    options:
      - text: An SPF record of v=spf1 -all
        correct: true
        note: It declares that no server at all may send for the domain.
      - text: A DMARC record with p=reject
        correct: true
        note: It tells receivers to refuse mail that fails authentication for the From domain.
      - text: An SPF record of v=spf1 ?all
        note: A neutral result makes no statement about any sender.
      - text: A DMARC record with p=none
        note: That asks receivers to take no action against mail that fails.
      - text: A DKIM record with a new key
        note: Publishing a key does not oblige anyone to sign, so unsigned forgeries are unaffected.
    explanation: A domain that sends no mail still needs protection, because anyone can put it in a message. With no legitimate senders to break, the strictest SPF and DMARC settings can be published at once.
    source: NIST SP 800-177 Rev. 1, section 4.4.2.3

  - id: c-dns-filter-saw-nothing
    objective: "4.5"
    type: choice
    prompt: A campus DNS filter blocks a botnet's domain, and the block works when tested. An infected camera nevertheless contacts the botnet's server each hour. A full capture since the camera last started shows those connections and no other traffic from it. Why did the filter fail to stop it?
    answer: The malware connects to a fixed IP address
    explanation: DNS filtering works only when a connection begins with a lookup that it can see. Traffic sent straight to an address has to be stopped by outbound firewall rules.
    wrong:
      - option: The malware resolves the name over HTTPS
        note: The capture would then show connections to an outside resolver.
      - option: The resolver's cache has been poisoned
        note: The camera never asked the resolver anything.
      - option: The botnet's domain is signed with DNSSEC
        note: A filter can refuse to answer for a signed domain just as easily.

  - id: c-three-consoles-one-attack
    objective: "4.5"
    type: choice
    prompt: A phishing email, an odd process on a laptop and a new cloud mailbox rule each raised a low-priority alert in a different product. Nobody saw that they were one attack. The company wants detection and response that spans all three areas. What should it adopt?
    answer: XDR
    explanation: Extended detection and response combines signals from endpoints, email, identity and cloud services into a single incident, and can act in each of them.
    wrong:
      - option: EDR
        note: It would cover the laptop and see neither the email nor the cloud rule.
      - option: NAC
        note: That decides which devices may join the network.
      - option: FIM
        note: That reports changes to files on a host.

  - id: c-replace-cleartext-management
    objective: "4.5"
    type: select
    prompt: A capture on a management network shows a switch's whole configuration in a transfer that begins on UDP 69, and an administrator's password in traffic to TCP 389. Which protocols should replace the ones in use? Choose two.
    options:
      - text: SFTP
        correct: true
        note: It moves the same files as TFTP, with authentication and encryption.
      - text: LDAPS
        correct: true
        note: It sets up TLS before the directory receives the password.
      - text: SNMPv3
        note: It secures monitoring on UDP 161, which was not in the capture.
      - text: IMAPS
        note: It replaces mailbox access on TCP 143.
      - text: SRTP
        note: It protects voice and video streams.
    explanation: Port 69 is TFTP, which has neither sign-in nor encryption, and port 389 is LDAP, whose simple bind sends a password in the clear. Each should be replaced by a secure protocol that does the same job, and then disabled.
    source: Debian netbase services list, "tftp" and "ldap"

  - id: c-incremented-passwords
    objective: "4.6"
    type: choice
    prompt: A company requires eight-character passwords with mixed character types, changed every 60 days. An audit cracks half of them and finds that most users just increase a final digit at each change. Which policy follows current NIST guidance?
    answer: Require longer passwords and change them only on compromise
    explanation: Length adds more strength than composition rules do, and forced expiry leads to small, guessable edits. NIST advises long passwords, screened against a blocklist and replaced when there is evidence of compromise.
    wrong:
      - option: Keep the length and require a change every 30 days
        note: More frequent changes encourage the very pattern that the audit found.
      - option: Require two symbols and remember the last 24 passwords
        note: Users meet such rules predictably, and a new digit defeats the history check.
      - option: Require longer passwords and a security question at sign-in
        note: The length helps, but the guidance rejects questions about personal facts.
    source: NIST SP 800-63B-4, section 3.1.1.2

  - id: c-vault-bypassed-with-notes
    objective: "4.6"
    type: choice
    prompt: A company keeps its root passwords in a vault that records each checkout. Server logs show many root sign-ins with no matching checkout, because engineers saved the passwords the first time that they saw them. Which vault setting best restores accountability?
    answer: Change each password automatically after every use
    explanation: A vault's records are complete only if nobody can sign in without visiting it. Rotating the password at check-in makes each copy short-lived, so every use needs a new, attributable checkout.
    wrong:
      - option: Require a manager to approve each checkout
        note: Engineers who already have the password do not check it out.
      - option: Require MFA whenever the vault is opened
        note: The unrecorded sign-ins never touch the vault.
      - option: Generate longer passwords once a year
        note: A longer password can be saved just as easily and would work for months.

  - id: c-partner-idp-password-only
    objective: "4.6"
    type: choice
    prompt: A manufacturer requires MFA at its own IdP. It also lets a supplier's staff into its design portal through SAML federation. An attacker gets in using only a phished password for a supplier's account. Which change best closes the gap while keeping the federation?
    answer: Accept only supplier assertions that show MFA was used
    explanation: Federation means relying on another organization's authentication. The relying party should agree on the required strength and check that each assertion reports it.
    wrong:
      - option: Require security keys for all accounts at its own IdP
        note: The supplier's staff authenticate at their employer's IdP and never see this one.
      - option: Require the supplier's IdP to encrypt each assertion
        note: The assertion was not intercepted, and it would be just as valid when encrypted.
      - option: Shorten the time for which the portal honors an assertion
        note: The attacker can sign in again and get a fresh one.

  - id: c-script-left-with-author
    objective: "4.7"
    type: choice
    prompt: A nightly script that disables departing employees' accounts ran under its author's own login. After she left, the scheduler could no longer start it, and nobody noticed for five weeks. It now has a service account. Which alert would best reveal any similar failure?
    answer: No success is reported within 25 hours
    explanation: People stop checking a task once they believe that it runs by itself. A job that never starts produces no errors of its own, so monitoring has to expect a regular sign of success and react to its absence.
    wrong:
      - option: The script writes an error to its own log
        note: A script that is never started writes nothing.
      - option: The hash of the script's file changes
        note: The file stayed exactly as it was for all five weeks.
      - option: The script's server stops answering pings
        note: The server was healthy while the job was failing.

  - id: c-catch-flaws-before-merge
    objective: "4.7"
    type: choice
    prompt: Developers merge about 50 changes a day and release once a week. The security team is automating a static scan that takes three minutes and a dynamic scan that takes five hours. Both must catch flaws before release without holding up development. How should they be scheduled?
    answer: Static on each merge, dynamic nightly in staging
    explanation: Continuous integration should run the fast checks on every change and refuse those that fail. Slower tests that need a running application belong on a schedule, against a copy that customers do not use.
    wrong:
      - option: Dynamic on each merge, static nightly in staging
        note: Each of 50 daily merges would wait five hours, while the quick check came late.
      - option: Static on each merge, dynamic nightly in production
        note: Whatever the dynamic scan found would already have been released.
      - option: Static and dynamic on each merge, in staging
        note: That needs 250 hours of dynamic scanning a day and delays every change.
    source: NIST SP 800-53 Rev. 5, SA-11(1)

  - id: c-alert-on-payment-server
    objective: "4.8"
    type: choice
    prompt: A single IDS alert, from a signature that is often wrong, suggests that the main payment server made an encrypted connection to a botnet. Containment would stop all sales, so the analyst first wants to confirm the incident. Which evidence would help most?
    answer: EDR data on what made the connection
    explanation: Analysis comes between detection and containment, and it needs evidence that adds something to the alert. Knowing which program opened the connection, and what started that program, separates malware from a legitimate service.
    wrong:
      - option: The firewall's record of the connection
        note: That confirms that the connection took place, which the alert already shows.
      - option: A credentialed scan of the server
        note: A scan shows how the server could be attacked and not whether it has been.
      - option: The severity assigned to the signature
        note: Severity says how bad a true match would be and not whether this one is true.
    source: NIST SP 800-61 Rev. 2, section 3.2.4

  - id: c-plan-was-on-the-server
    objective: "4.8"
    type: choice
    prompt: During a ransomware attack, responders lose four hours because the response plan, the contact list and the insurer's hotline number are all on a file server that the attacker has encrypted. The review recommends keeping offline copies. Which phase of incident response does that improve?
    answer: Preparation
    explanation: Preparation covers everything that responders will need to have ready, on the assumption that normal systems may be unavailable. Lessons learned from one incident feed the preparation for the next.
    wrong:
      - option: Containment
        note: It was delayed, but the remedy is something done before any incident begins.
      - option: Recovery
        note: That restores business systems after the threat has been removed.
      - option: Analysis
        note: That determines what happened, which a contact list does not reveal.
    source: NIST SP 800-61 Rev. 2, section 3.1.1

  - id: c-drive-left-in-drawer
    objective: "4.8"
    type: choice
    prompt: A seized drive was first imaged and hashed on Thursday, and the image still matches that hash. In court, the defense points out that nobody can say who had the drive between its seizure on Monday and the imaging. What has been called into question?
    answer: The chain of custody
    explanation: A hash proves that nothing has changed since it was calculated and says nothing about the time before. Only an unbroken record of who held the evidence covers that period.
    wrong:
      - option: The order of volatility
        note: That concerns which evidence to collect first, and a drive's contents do not fade in three days.
      - option: The accuracy of the image
        note: The hash shows that the image is true to the drive as it was on Thursday.
      - option: The scope of the legal hold
        note: A hold says what must be kept, and the drive was kept.
    source: NIST SP 800-86, section 3.1.2

  - id: c-which-host-got-through
    objective: "4.9"
    type: choice
    prompt: Threat intelligence identifies 203.0.113.66 as a server that collects stolen files. An analyst filters the day's firewall log for that address. Which internal host has most likely lost data?
    exhibit: |
      SOURCE       DESTINATION  PORT ACTION SENT  RCVD
      192.0.2.11   203.0.113.66 21   deny      0     0
      192.0.2.11   203.0.113.66 22   deny      0     0
      192.0.2.24   203.0.113.66 443  allow  3 KB 95 KB
      192.0.2.37   203.0.113.66 443  allow  2 GB  9 MB
      203.0.113.66 192.0.2.50   3389 deny      0     0
    answer: 192.0.2.37
    explanation: Read the direction, the action and the byte counts together. Exfiltration appears as an allowed outbound connection that sends much more than it receives.
    wrong:
      - option: 192.0.2.11
        note: It may well be infected, but both of its attempts were blocked.
      - option: 192.0.2.24
        note: It received far more than it sent, which suggests a download.
      - option: 192.0.2.50
        note: It was the target of an inbound attempt that the firewall refused.

  - id: c-logs-in-two-time-zones
    objective: "4.9"
    type: choice
    prompt: An analyst is building the timeline of an account takeover from four systems, each with an accurate clock. She wants to begin with the earliest event. Which one is it?
    exhibit: |
      2026-03-03T18:55-08:00  proxy  large upload
      2026-03-03T21:40-05:00  mail   forwarding rule
                                     added
      2026-03-04T02:25Z       vpn    sign-in from
                                     new device
      2026-03-04T03:10+01:00  idp    password reset
    answer: The password reset
    explanation: Events from different sources can be ordered only after their timestamps are put in one zone. Subtracting each offset gives UTC, in which the reset took place at 02:10 on March 4, ahead of the other three.
    wrong:
      - option: The large upload
        note: Its local time looks earliest, but it is 02:55 UTC and the last of the four.
      - option: The forwarding rule
        note: Five hours behind UTC, 21:40 is 02:40 on the next day.
      - option: The VPN sign-in
        note: The Z marks UTC, so it came 15 minutes after the reset.
    source: NIST SP 800-53 Rev. 5, AU-8

  - id: c-finding-against-guideline
    objective: "5.1"
    type: choice
    prompt: An auditor checks a team's servers against the company documents quoted here. The servers use AES-128, and their keys are rotated once a year. What should the auditor report as noncompliant?
    exhibit: |
      POLICY     Customer data must be encrypted
                 at rest.
      STANDARD   Encryption at rest uses AES-256.
      GUIDELINE  Rotate keys every six months.
    answer: The key length only
    explanation: Policies and standards are mandatory, and guidelines are advice. An auditor may mention a departure from a guideline, but only a breach of a requirement is noncompliance.
    wrong:
      - option: The rotation period only
        note: Rotation appears only in a guideline, which teams may depart from.
      - option: Both the key length and the rotation
        note: That treats a recommendation as if it were a requirement.
      - option: Nothing, since the policy is met
        note: A standard is binding too, and it specifies the longer key.
    source: NIST SP 800-12 Rev. 1, section 5.1

  - id: c-expanding-to-new-country
    objective: "5.1"
    type: choice
    prompt: A privately held US retailer buys a chain of clinics in Germany, whose patients are all treated and billed there. The retailer's security policies were written for domestic stores and card payments. Which external requirement must the revised policies newly address?
    answer: GDPR
    explanation: Policies are revised whenever circumstances change materially, as with a new industry or jurisdiction. Health data that a business established in the EU processes falls under GDPR, which treats it as a special category.
    wrong:
      - option: HIPAA
        note: It covers US health plans and providers, and an American owner does not bring foreign clinics under it.
      - option: PCI DSS
        note: The retailer was already bound by it through its card payments.
      - option: SOX
        note: Its reporting controls apply to publicly traded companies.
    source: GDPR, Article 3(1)

  - id: c-continuity-or-recovery
    objective: "5.1"
    type: choice
    prompt: An insurer is splitting one long emergency manual into a business continuity plan, a disaster recovery plan and an incident response plan. Which section belongs in the business continuity plan?
    answer: How to pay urgent claims by hand while systems are down
    explanation: Business continuity planning keeps essential processes going during a disruption, by whatever means. Disaster recovery brings the technology back, and incident response deals with attacks.
    wrong:
      - option: How to rebuild the claims database at the standby site
        note: Restoring technology at another location is disaster recovery.
      - option: How to isolate a claims server that has ransomware
        note: Containing an attack is incident response.
      - option: How to redirect network links to the second data center
        note: Moving infrastructure is part of recovering IT and not of doing the work without it.
    source: NIST SP 800-34 Rev. 1, section 2.2.1

  - id: c-break-even-frequency
    objective: "5.2"
    type: choice
    prompt: A failure of a $240,000 storage system would destroy 20% of its value. A maintenance contract that costs $6,000 a year would prevent such failures entirely. At what failure rate does the contract exactly pay for itself?
    answer: Once every 8 years
    explanation: The SLE is $240,000 × 0.20 = $48,000. The contract breaks even when the ALE equals $6,000, which takes an ARO of 0.125, or one failure in eight years.
    wrong:
      - option: Once every 5 years
        note: That mistakes the 20% exposure factor for the yearly rate.
      - option: Once every 40 years
        note: That uses the whole asset value as the loss.
      - option: Eight times a year
        note: That inverts the ratio, dividing the loss by the cost.

  - id: c-dependency-slower-than-rto
    objective: "5.2"
    type: choice
    prompt: A BIA gives the dispatch application an RTO of 2 hours and an RPO of 15 minutes. Nobody can use the application without the directory service, which has an RTO of 12 hours and an RPO of 24 hours. Directory data rarely changes. What should the planner recommend?
    answer: Shorten the directory's RTO
    explanation: A system cannot be back in use before the things that it depends on. Supporting services need recovery times at least as short as those of the most urgent process that they serve.
    wrong:
      - option: Shorten the directory's RPO
        note: Fresher directory data would not bring the service back any sooner.
      - option: Shorten the application's RTO
        note: It would be ready earlier and still wait for the directory.
      - option: Lengthen the application's RPO
        note: Tolerating more data loss does nothing about the ten-hour wait.

  - id: c-listed-address-changed-hands
    objective: "5.3"
    type: choice
    prompt: The signed rules of engagement for a penetration test list 12 cloud addresses. On the first day, one of them turns out to serve an unrelated company's site. A developer at the client says that the application has moved to a new address and tells the tester to go ahead. What does she need before testing the new address?
    answer: A scope amendment from the client's signatory
    explanation: Permission to test comes from the signed rules and covers only the targets that they name. When the facts and the document disagree, the tester pauses that part until someone with authority changes it in writing.
    wrong:
      - option: Written consent from the unrelated company
        note: That company holds the old address and has no say over the new one.
      - option: A DNS record that ties it to the client's domain
        note: Evidence that a system is the client's does not give permission to attack it.
      - option: The developer's instruction, repeated by email
        note: Putting it in writing does not give a developer the authority to widen the test.
    source: NIST CSRC Glossary, "Rules of Engagement (ROE)" (SP 800-115)

  - id: c-vendor-declined-unnoticed
    objective: "5.3"
    type: choice
    prompt: A company vetted its claims processor thoroughly before signing a contract that includes audit rights. Four years later, a breach reveals that the processor let its certification lapse and disbanded its security team two years ago. Which practice did the company most clearly lack?
    answer: Ongoing vendor monitoring
    explanation: An assessment describes a vendor on one date. Critical vendors need to be reassessed throughout the relationship, since their staff, finances and controls change.
    wrong:
      - option: Precontract due diligence
        note: The vetting was done, and it was accurate at the time.
      - option: A right-to-audit clause
        note: The company had that right and never used it.
      - option: Supply chain analysis
        note: The failings were the processor's own and not those of its suppliers.
    source: NIST CSF 2.0, GV.SC-07

  - id: c-cities-agree-to-help
    objective: "5.3"
    type: choice
    prompt: Two cities are drafting an MOU about helping each other during cyber incidents. Their lawyers say that one clause does not belong in that kind of document. Which clause is it?
    answer: A city that responds late will pay the other a penalty
    explanation: A memorandum of understanding records a shared intention and is normally not binding. A remedy for missing a target is an enforceable commitment, which belongs in a contract or an SLA.
    wrong:
      - option: Each city will bear its own costs of taking part
        note: Saying that no money changes hands is typical of a statement of intent.
      - option: Either city may withdraw at any time without cause
        note: Freedom to walk away fits an arrangement that rests on goodwill.
      - option: The cities' security leads plan to meet every quarter
        note: Describing how the parties expect to cooperate is the document's purpose.
    source: NIST CSRC Glossary, "Memorandum of Understanding or Agreement" (CNSSI 4009-2015)

  - id: c-erasure-sent-to-processor
    objective: "5.4"
    type: choice
    prompt: A company hosts a booking system for hundreds of salons in the EU and uses the data only as each salon directs. A salon's customer writes to the hosting company and demands that her records be erased. What should the company do?
    answer: Pass the request to the salon and act on its instructions
    explanation: The salon is the controller, so it decides how to answer a data subject. The host is a processor, which assists and acts only on the controller's instructions.
    wrong:
      - option: Erase the records at once and tell the salon afterward
        note: The salon may be obliged to keep some of them, and the decision is not the host's.
      - option: Refer the request to the supervisory authority for a ruling
        note: Authorities handle complaints and do not decide routine requests.
      - option: Take no action, since she is not the company's own customer
        note: A processor has a duty to help the controller honor such requests.
    source: GDPR, Article 28(3)(e)

  - id: c-which-subscribers-covered
    objective: "5.4"
    type: choice
    prompt: A Canadian streaming service has no establishment in Europe but markets subscriptions in both Canada and France. Its privacy team is working out which subscribers GDPR protects. Whose data is covered?
    answer: A Brazilian citizen who lives and subscribes in Paris
    explanation: For an organization outside the EU, GDPR applies when it offers goods or services to people who are in the EU, or monitors their behavior there. Location counts, and nationality does not.
    wrong:
      - option: A French citizen who lives and subscribes in Toronto
        note: Citizenship does not carry the regulation to someone who is outside the EU.
      - option: A Canadian in Montreal who uses the French-language site
        note: The language chosen does not put a person in the EU.
      - option: A corporation that is registered and based in Lyon
        note: The regulation protects natural persons and not legal entities.
    source: GDPR, Article 3(2)

  - id: c-coded-records-still-personal
    objective: "5.4"
    type: choice
    prompt: A German retailer replaces the names in its purchase history with random codes and keeps the table that links codes to customers in a separate, locked-down system. The marketing team says that GDPR no longer applies to the history. How should the privacy officer respond?
    answer: It still applies, because the customers can be identified again
    explanation: Pseudonymized data is still personal data for as long as it can be linked back to individuals. The technique reduces risk, but only true anonymization takes data outside the regulation.
    wrong:
      - option: It no longer applies, because the codes were chosen at random
        note: Random codes still lead back to people through the table.
      - option: It no longer applies, provided that the table is encrypted
        note: The retailer would hold the key, so the link would remain.
      - option: It applies only if the history is transferred out of the EU
        note: Transfers have extra rules, but processing inside the EU is covered too.
    source: GDPR, Recital 26

  - id: c-recon-without-touching
    objective: "5.5"
    type: select
    prompt: A penetration test begins next week. Until then, the rules of engagement allow passive reconnaissance only. Which activities may the testers carry out now? Choose two.
    options:
      - text: Reading employees' public career profiles
        correct: true
        note: The information comes from a third-party site, and the client sees nothing.
      - text: Searching certificate transparency logs
        correct: true
        note: These public logs reveal host names without any contact with the hosts.
      - text: Running a slow ping sweep of the client's range
        note: However slow it is, it sends packets to the client's systems.
      - text: Requesting a zone transfer from the client's DNS
        note: The request goes to the client's server and can be logged there.
      - text: Collecting banners from the client's mail server
        note: A banner is obtained by connecting to the service.
    explanation: Reconnaissance is passive when it uses only sources outside the target's systems. Anything that sends the target a packet is active, however gentle.
    source: MITRE ATT&CK T1596

  - id: c-same-result-three-years
    objective: "5.5"
    type: choice
    prompt: For three years, a company's monitoring team has detected the annual penetration test within minutes, having been given its dates and source addresses. A real intruder has now gone unnoticed for a month. Which engagement would best measure the team's everyday ability to detect an attack?
    answer: A red team exercise
    explanation: A red team attacks covertly, with only a few senior people aware of the exercise. Because the defenders are not expecting it, their response shows what a real intruder would meet.
    wrong:
      - option: An integrated test
        note: Working beside the attackers improves alerts, but the defenders know what is coming.
      - option: A known-environment test
        note: That describes what the testers are told, and it aims at coverage and not at stealth.
      - option: A tabletop exercise
        note: A discussion produces no activity for the monitoring tools to detect.
    source: NIST SP 800-115, section 2.4.2

  - id: c-closing-an-audit-finding
    objective: "5.5"
    type: choice
    prompt: An internal audit found that nobody had shown that the company's backups could be restored. Six months later, the IT director asks the audit committee to close the finding. Which evidence gives the committee the strongest assurance?
    answer: A restore from a backup that the auditors pick
    explanation: Evidence is strongest when the auditors choose the sample and see the control work for themselves. Records that the audited team selects are weaker, and its own statements are weaker still.
    wrong:
      - option: Job logs in which every backup reports success
        note: A completed backup job does not show that its data can be restored.
      - option: A formal attestation signed by the director
        note: A written claim from the person responsible is still unverified.
      - option: Screenshots of a restore that IT carried out
        note: The team could have chosen the one backup that it knew to be good.
    source: NIST SP 800-53 Rev. 5, CP-9(2)

  - id: c-warning-spread-the-phish
    objective: "5.6"
    type: choice
    prompt: An employee forwards a phishing email to her whole department as a warning, and four colleagues click its link. When analysts get her copy, they cannot tell which server first sent the message. How should staff be taught to pass such a message to the security team alone?
    answer: As an attachment to a new message
    explanation: Tracing a message depends on its original headers, which survive only when the message itself is attached. A report button does that in one step and sends it to nobody else.
    wrong:
      - option: As a forward with the text unedited
        note: An ordinary forward gets new headers that describe only its trip from the employee.
      - option: As a screenshot of the whole message
        note: A picture shows the display name and hides both the routing and the link's real target.
      - option: As a ticket quoting the sender's address
        note: The visible address can be forged and does not identify the sending server.

  - id: c-which-behavior-to-report
    objective: "5.6"
    type: choice
    prompt: An awareness course sorts anomalous behavior into three kinds, which are risky, unexpected and unintentional. Which observation is the best example of unexpected behavior?
    answer: A mail clerk's account starts querying the payroll database
    explanation: Behavior is unexpected when it does not fit the person's role or usual pattern, which may mean an insider or a stolen account. Risky behavior is a knowing shortcut, and unintentional behavior is a mistake.
    wrong:
      - option: A nurse lends her login to a new colleague to save time
        note: Knowingly bending a rule for convenience is risky behavior.
      - option: A recruiter leaves a folder of applications on a train
        note: A slip with no intent behind it is unintentional behavior.
      - option: An accountant signs in at midnight during the year-end close
        note: Long hours with an obvious business reason are not anomalous at all.

  - id: c-train-for-actual-incidents
    objective: "5.6"
    type: choice
    prompt: An awareness manager can fund one new training module and reviews last year's incidents, which were all of similar cost. Which topic addresses the largest number of them?
    exhibit: |
      Cause                        Count
      Business email compromise       16
      Credential stuffing             15
      Spraying                        14
      Vishing                          5
      Found flash drive plugged in     3
      Travel plans posted online       2
    answer: Password management
    explanation: Group incidents by the habit that would have prevented them. Stuffing succeeds against reused passwords and spraying against common ones, so that topic covers 29 of the 55.
    wrong:
      - option: Social engineering
        note: It covers the largest single cause, but only 24 even with the calls and the planted drives.
      - option: Removable media and cables
        note: Only the three flash drive incidents fall under it.
      - option: Operational security
        note: Oversharing accounts for just the two posts about travel.
