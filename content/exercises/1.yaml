- id: x-classify-store-controls
  title: Classify a retailer's controls
  objective: "1.1"
  type: table
  prompt: You are filling in a retailer's control register before an audit. Give each control its category and its primary type.
  columns: [What it does, Category, Type]
  rows:
    - label: USB lockdown
      cells:
        - Software on each checkout terminal refuses to mount USB drives.
        - answer: Technical
          wrong: [Managerial, Operational, Physical]
          note: The operating system does the refusing, so the control is technical even though it concerns a plug-in device.
        - answer: Preventive
          wrong: [Detective, Corrective, Directive, Deterrent]
          note: Copying to a drive fails no matter how determined the person at the terminal is.
    - label: Refund check
      cells:
        - Each Monday, a clerk compares last week's refunds with the paper receipts to find false ones.
        - answer: Operational
          wrong: [Technical, Managerial, Physical]
          note: A clerk performs the comparison by hand as a routine duty.
        - answer: Detective
          wrong: [Preventive, Corrective, Directive]
          note: The money has already been paid out by Monday, so the check can only bring the fraud to light.
    - label: Card data policy
      cells:
        - A document issued by the board tells staff never to write down a card number.
        - answer: Managerial
          wrong: [Technical, Operational, Physical]
          note: A policy from the board is governance, which sets the course that tools and routines then follow.
        - answer: Directive
          wrong: [Detective, Corrective, Compensating]
          note: The document states the required behavior but cannot stop a cashier from picking up a pen.
    - label: Stockroom sprinklers
      cells:
        - Heat bursts a glass bulb, and water puts out the fire before it spreads to the rest of the store.
        - answer: Physical
          wrong: [Technical, Managerial]
          note: Pipes and sprinkler heads protect the premises directly, with no software involved.
        - answer: Corrective
          wrong: [Directive, Deterrent, Compensating]
          note: Water flows only after a fire has started, and its job is to limit the damage.
  explanation: "Ask two separate questions of every control. What carries it out gives the category: technology, management oversight, people's routine work or something built into the premises. What it does about a threat gives the type: it may block the event, discourage it, reveal it, limit the damage afterward, instruct people or stand in for another control."

- id: x-zero-trust-request-flow
  title: Trace a zero trust request
  objective: "1.2"
  type: order
  prompt: An employee opens the payroll application from a managed laptop. The company uses zero trust, and no path to payroll exists until one is authorized. Put the events of this session in order.
  steps:
    - text: The Policy Administrator receives the access request from the laptop's agent.
      note: The control plane has nothing to judge until the subject asks for a particular resource.
    - text: The Policy Engine checks identity, device health and threat data against the rules.
      note: The Policy Administrator hands the request on, because it makes no access decisions itself.
    - text: A decision to grant access is made and logged.
      note: The verdict is the result of the Policy Engine's evaluation, and it covers this session only.
    - text: The Policy Administrator sends session settings to the Policy Enforcement Point.
      note: The gateway is configured only once there is an approval to carry out.
    - text: Payroll records travel across the data plane.
      note: Application traffic can move only after the enforcement point has opened the path.
    - text: The Policy Enforcement Point closes the path.
      note: Access ends with the session, so a later visit to payroll is evaluated afresh.
  explanation: The control plane acts before the data plane carries anything. The Policy Engine decides, the Policy Administrator turns that decision into instructions, and the Policy Enforcement Point opens, watches and closes the connection.
  source: NIST SP 800-207, section 3.2.1

- id: x-site-survey-findings
  title: Fix a data center's weak spots
  objective: "1.2"
  type: match
  prompt: A walk around a new data center produced six findings. Assign the physical control that most directly fixes each one.
  categories: [Access control vestibule, Bollards, Fencing, Infrared sensor, Lighting, Security guard]
  entries:
    - text: The driveway points straight at the generator's fuel tank. Technicians must still be able to walk up to the tank from every side.
      category: Bollards
      note: Spaced, anchored posts stop a vehicle short of the tank and leave gaps for people on foot.
    - text: The data hall entrance must stay unstaffed. At shift change, its log shows 9 badge reads while 14 people go in.
      category: Access control vestibule
      note: Interlocked doors admit one person for each badge read, with nobody posted there.
    - text: Hikers wander onto the grounds in daylight anywhere along 400 meters of open boundary.
      category: Fencing
      note: Only a continuous barrier both marks and closes a boundary of that length.
    - text: Nothing raises an alarm if a person moves around inside the sealed, unoccupied cable vault.
      category: Infrared sensor
      note: Moving body heat trips the alarm in a room where nobody is present to notice an intruder.
    - text: The color camera at the rear door shows faces clearly at noon and only dark shapes at midnight.
      category: Lighting
      note: The noon footage proves that the camera is well placed and lacks only illumination.
    - text: Couriers arrive unannounced with unusual paperwork, and each case calls for questions and a decision.
      category: Security guard
      note: A barrier or sensor applies one fixed rule, whereas a person can question a courier and turn one away.
  explanation: Choose a physical control by what has to be stopped or noticed. Bollards stop vehicles, fences slow people on foot, and vestibules stop tailgating. Sensors notice movement where nobody is watching, lighting makes cameras useful after dark, and guards supply judgment.

- id: x-review-change-request
  title: Review a change request
  objective: "1.3"
  type: select
  prompt: You are checking this request before it goes on the change calendar. All work, including any rollback after the final checks, must fit inside the window. Which parts of the request have to be corrected? Choose three.
  exhibit: |
    CHG-2291   Upgrade billing database, v14 to v16
    Owner:     R. Okafor, database team lead
    Approver:  R. Okafor
    Window:    Saturday 01:00-04:00
    Work:      starts 01:00; with checks, 2 h 15 min
    Backout:   restore snapshot; rehearsed, 90 min
    Tests:     passed on a staging copy
               of production
    Used by:   invoicing, customer portal, reporting
    Consulted: invoicing team, reporting team
    Documents: diagram and runbook edits are ready
  options:
    - text: The approval
      correct: true
      note: Okafor owns the change and also approved it, so nobody independent has weighed the risk.
    - text: The schedule
      correct: true
      note: The checks end at 03:15, and a 90-minute restore from there would run until 04:45.
    - text: The stakeholder consultation
      correct: true
      note: The customer portal depends on this database, yet its team was never asked.
    - text: The test environment
      note: A staging copy of production is the right place to prove the upgrade.
    - text: The proof that the backout works
      note: The team has rehearsed the snapshot restore and measured how long it takes.
    - text: The documentation updates
      note: Edits to the diagram and the runbook are prepared and can be published when the change closes.
  explanation: A filled-in field is not always a sound one, so read the fields against each other. Compare the approver with the owner, the dependent systems with the teams consulted, and the window with the work plus the backout. Here 135 minutes of work and 90 of backout need 225 minutes, and the window has 180.

- id: x-obtain-server-certificate
  title: Put a certificate on a new server
  objective: "1.4"
  type: order
  prompt: The new server shop.example.com needs a TLS certificate from a public CA that your company has never used. The CA starts its checks when it receives a request. Put the steps in order.
  steps:
    - text: Generate a key pair on the server.
      note: Everything else is built on this pair, and its private half never has to leave the server.
    - text: Create a CSR for shop.example.com and submit it.
      note: The request carries the public key and is signed with the private key, so the pair must exist already.
    - text: Publish the DNS record that the CA asks for as proof of domain control.
      note: The CA sets this challenge in response to the request, to learn whether the applicant controls the name.
    - text: The CA signs the certificate with its private key.
      note: A public CA may vouch for the name only after its validation has succeeded.
    - text: Install the certificate and the intermediate chain on the server.
      note: The issued certificate is paired with the waiting private key, and the intermediates link it to a root.
    - text: Confirm that a browser connects to the site without a warning.
      note: A client can test the name, dates and chain only once the server is presenting them.
  explanation: A certificate binds a name to a public key, so the key comes before the request and the proof of control comes before the signature. The CA receives the public key in the CSR and never sees the private key. The server then presents its certificate with the intermediates that lead to a trusted root.
  source: RFC 4949, "certification request"

- id: x-choose-the-key
  title: Pick the key for each operation
  objective: "1.4"
  type: match
  prompt: Maya sends Omar a large contract by S/MIME, signed and encrypted. Both have RSA certificates from the same CA. Assign the key that the mail software uses for each operation.
  categories:
    [
      Maya's private key,
      Maya's public key,
      Omar's private key,
      Omar's public key,
      The CA's public key,
      A one-time symmetric key,
    ]
  entries:
    - text: Maya's software checks that Omar's certificate is genuine.
      category: The CA's public key
      note: The issuer signed Omar's certificate, so the issuer's public key is the one that verifies it.
    - text: Maya's software signs the contract.
      category: Maya's private key
      note: A signature points to Maya only because it takes a key that nobody else holds.
    - text: Maya's software encrypts the 20 MB body of the message.
      category: A one-time symmetric key
      note: RSA is slow and handles only small inputs, so a cipher such as AES protects the body.
    - text: Maya's software encrypts the content key for delivery to the recipient.
      category: Omar's public key
      note: Wrapping the content key for Omar means that only his private key can unwrap it.
    - text: Omar's software recovers the content key.
      category: Omar's private key
      note: What was encrypted to Omar's certificate opens only with the other half of his pair.
    - text: Omar's software decrypts the body of the message.
      category: A one-time symmetric key
      note: The key that encrypted the body also decrypts it, once Omar has unwrapped that key.
    - text: Omar's software verifies the signature on the contract.
      category: Maya's public key
      note: Verification uses the public half of the signer's pair, taken from her certificate.
  explanation: "Signing uses the sender's pair: private to sign, public to verify. Confidentiality uses the recipient's pair: public to encrypt, private to decrypt. In practice the recipient's pair protects only a short symmetric key, which encrypts the content, and the CA's public key confirms whose public keys these are."
  source: NIST SP 800-175B Rev. 1, section 3.3

- id: x-protect-payment-app
  title: Choose cryptography for a payment app
  objective: "1.4"
  type: match
  prompt: You are reviewing the design of a payment service. Assign the tool or technique that meets each requirement.
  categories: [Data masking, Digital signature, HSM, Salted key stretching, Tokenization, TPM]
  entries:
    - text: Sign-in must check customer passwords that nobody can read back, and each guess at a stolen copy must be slow.
      category: Salted key stretching
      note: A deliberately slow one-way function makes each guess costly, and the salt makes the work count for one account only.
    - text: The order database must hold a random stand-in for each card, which only the processor's vault can map back for repeat billing.
      category: Tokenization
      note: The stand-in has no mathematical link to the card, yet the vault can still look the real number up.
    - text: Printed receipts must show asterisks in place of all but four digits of the card.
      category: Data masking
      note: Hiding most of the digits lets a customer recognize the card while the receipt stays useless to a thief.
    - text: Twelve servers must share one master key that is used only inside a tamper-resistant appliance.
      category: HSM
      note: The twelve servers send their operations to the module and get results back, never the key.
    - text: Each support laptop must release its disk key only if its own boot code is unchanged, even when offline.
      category: TPM
      note: The built-in chip seals the disk key to that laptop's boot measurements.
    - text: A merchant must be unable to deny later that it sent a particular refund order.
      category: Digital signature
      note: Only the merchant's private key could have signed the order, and any third party can check that.
  explanation: Start from what must happen to the value afterward. If it is only compared, hash it slowly with a salt; if one party must get it back, tokenize it; if it is only displayed, mask it. An HSM guards keys for many systems and a TPM for one machine, while a signature proves who sent something.
